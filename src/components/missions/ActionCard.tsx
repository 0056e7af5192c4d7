import type { FC, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { spacing } from '@/theme/dimensions';
import { ButtonRow, type RowButton } from '@/components/shared/ButtonRow';

interface ActionCardProps {
  caption: string;
  title: string;
  borderColor: string;
  /** Shown opposite the title. */
  aside?: ReactNode;
  buttons: RowButton[];
}

/** A highlighted card above a list. */
export const ActionCard: FC<ActionCardProps> = ({ caption, title, borderColor, aside, buttons }) => (
  <Card style={[styles.card, { borderColor }]}>
    <View style={styles.summary}>
      <View style={styles.texts}>
        <AppText variant="caption" color="accent" numberOfLines={1}>
          {caption}
        </AppText>
        <AppText variant="title" numberOfLines={1} ellipsizeMode="middle">
          {title}
        </AppText>
      </View>
      {aside}
    </View>
    <ButtonRow buttons={buttons} />
  </Card>
);

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
});

import type { FC, PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { ButtonRow, type RowButton } from '@/components/shared/ButtonRow';
import { Card } from '@/components/shared/Card';
import { Icon } from '@/components/shared/Icon';
import { Touchable } from '@/components/shared/Touchable';
import { sizes, spacing } from '@/theme/dimensions';
import { joinLabels } from '@/utils/photoLabels';

interface ActionCardProps extends PropsWithChildren {
  title: string;
  caption: string;
  borderColor: string;
  /** Shown opposite the title. */
  aside?: ReactNode;
  buttons: RowButton[];
  /** Makes the row above the buttons a link. */
  onPress?: () => void;
}

/** A highlighted card above a list. Its children precede the buttons. */
export const ActionCard: FC<ActionCardProps> = ({ title, caption, borderColor, aside, buttons, onPress, children }) => {
  const summary = (
    <>
      <View style={styles.texts}>
        <AppText variant="heading" numberOfLines={1} ellipsizeMode="middle">
          {title}
        </AppText>
        <AppText variant="caption" color="accent" numberOfLines={1}>
          {caption}
        </AppText>
      </View>
      {aside}
    </>
  );
  return (
    <Card style={[styles.card, { borderColor }]}>
      {onPress ? (
        <Touchable label={joinLabels([title, caption])} style={styles.summary} onPress={onPress}>
          {summary}
          <Icon name="chevron-right" />
        </Touchable>
      ) : (
        <View style={styles.summary}>{summary}</View>
      )}
      {children && <View style={styles.details}>{children}</View>}
      <ButtonRow buttons={buttons} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 0, padding: spacing.md, paddingTop: spacing.xs },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, minHeight: sizes.touchTarget },
  texts: { flex: 1 },
  details: { paddingBottom: spacing.sm },
});

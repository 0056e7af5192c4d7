import type { FC, PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme/dimensions';
import { AppText } from './AppText';

interface CardTitleProps extends PropsWithChildren {
  title: string;
}

/** A card's title, with a badge or a figure opposite. That wraps below a long title. */
export const CardTitle: FC<CardTitleProps> = ({ title, children }) => (
  <View style={styles.row}>
    <AppText variant="label" style={styles.title}>
      {title}
    </AppText>
    {children}
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  title: { flexShrink: 1 },
});

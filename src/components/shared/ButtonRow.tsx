import type { ComponentProps, FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme/dimensions';
import { Button } from './Button';

export type RowButton = Pick<ComponentProps<typeof Button>, 'variant' | 'icon' | 'label' | 'onPress'>;

interface ButtonRowProps {
  buttons: RowButton[];
}

/** Buttons of equal width. */
export const ButtonRow: FC<ButtonRowProps> = ({ buttons }) => (
  <View style={styles.row}>
    {buttons.map((button) => (
      <Button key={button.label} {...button} style={styles.button} />
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});

import type { ComponentProps, FC } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { spacing } from '@/theme/dimensions';
import { AppText } from './AppText';
import { TextField } from './TextField';

// The numeric keypads of iOS have no minus sign. Android's `numeric` is signed and decimal.
export const SIGNED_DECIMAL_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface NumberFieldProps extends ComponentProps<typeof TextField> {
  unit?: string;
  /** False gives the larger keypad, which has no minus sign. */
  isSigned: boolean;
}

export const NumberField: FC<NumberFieldProps> = ({ unit, isSigned, ...textFieldProps }) => (
  <TextField
    {...textFieldProps}
    keyboardType={isSigned ? SIGNED_DECIMAL_KEYBOARD : 'decimal-pad'}
    autoCorrect={false}
    enterKeyHint="done"
    selectTextOnFocus
    accessory={
      unit !== undefined && (
        <AppText color="caption" style={styles.unit}>
          {unit}
        </AppText>
      )
    }
  />
);

const styles = StyleSheet.create({
  unit: { paddingRight: spacing.md },
});

import type { FC, ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import { useToneColors } from '@/contexts/ToneContext';
import { radii, sizes, spacing } from '@/theme/dimensions';
import { textVariants } from '@/theme/typography';
import type { IconName } from '@/types/icon.types';
import { Icon } from './Icon';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  /** The accessibility label. Wrap the field in a `Section` for a visible label and an error. */
  label: string;
  hasError?: boolean;
  icon?: IconName;
  /** A control at the end of the field, such as an `IconButton`. */
  accessory?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export const TextField: FC<TextFieldProps> = ({ label, hasError, icon, accessory, style, ...inputProps }) => {
  const colors = useToneColors();
  const frameColors = { backgroundColor: colors.surface, borderColor: hasError ? colors.error : colors.inputBorder };
  return (
    <View style={[styles.frame, frameColors, hasError && styles.invalid, icon && styles.withIcon, style]}>
      {icon && <Icon name={icon} color={colors.caption} />}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.caption}
        {...inputProps}
        style={[styles.input, inputProps.multiline && styles.multiline, { color: colors.text }]}
      />
      {accessory}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderRadius: radii.input },
  invalid: { borderWidth: 2 },
  withIcon: { paddingLeft: spacing.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    fontFamily: textVariants.body.fontFamily,
    fontSize: textVariants.body.fontSize,
  },
  multiline: { minHeight: 88, paddingVertical: spacing.md, textAlignVertical: 'top' },
});

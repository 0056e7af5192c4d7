import type { FC, PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { Touchable } from '@/components/shared/Touchable';
import { sizes, spacing } from '@/theme/dimensions';
import { palette } from '@/theme/palette';
import type { IconName } from '@/types/icon.types';

// A longer value needs its whole line on a 360 dp screen.
const MAX_SHORT_VALUE_LENGTH = 7;

interface HeaderSelectorProps extends PropsWithChildren {
  icon?: IconName;
  /** The accessibility label of the action. */
  label: string;
  value: string;
  caption?: string;
  /** Shows the value as plain text. */
  isLocked: boolean;
  disabled: boolean;
  onPress: () => void;
}

/** Shows a selection and opens its picker. Its children follow a short value, or start the caption. */
export const HeaderSelector: FC<HeaderSelectorProps> = ({
  icon,
  value,
  caption,
  isLocked,
  children,
  ...touchableProps
}) => {
  const isValueShort = value.length <= MAX_SHORT_VALUE_LENGTH;
  const content = (
    <>
      <View style={styles.row}>
        {icon && <Icon name={icon} size={20} color={palette.accent} />}
        {/* Point names share a prefix and differ in their last characters. */}
        <AppText variant={caption ? 'heading' : 'control'} numberOfLines={1} ellipsizeMode="middle" style={styles.text}>
          {value}
        </AppText>
        {isValueShort && children}
        {!isLocked && <Icon name="expand-more" size={20} />}
      </View>
      {caption !== undefined && (
        <View style={styles.row}>
          {!isValueShort && children}
          <AppText variant="caption" color="accent" numberOfLines={1} style={styles.text}>
            {caption}
          </AppText>
        </View>
      )}
    </>
  );
  if (isLocked) return <View style={styles.selector}>{content}</View>;
  return (
    <Touchable {...touchableProps} aria-valuetext={value} accessibilityHint={caption} style={styles.selector}>
      {content}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  selector: { flexShrink: 1, justifyContent: 'center', minHeight: sizes.touchTarget },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
});

import type { FC, PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Icon, type IconName } from '@/components/shared/Icon';
import { Touchable } from '@/components/shared/Touchable';
import { sizes, spacing } from '@/theme/dimensions';
import { palette } from '@/theme/palette';

interface HeaderSelectorProps extends PropsWithChildren {
  icon: IconName;
  /** The accessibility label of the action. */
  label: string;
  value: string;
  isLocked: boolean;
  onPress: () => void;
}

/** Shows the selected point or template and opens its picker. Its children follow the value. */
export const HeaderSelector: FC<HeaderSelectorProps> = ({ icon, label, value, isLocked, onPress, children }) => {
  const content = (
    <>
      <Icon name={icon} size={20} color={palette.accent} />
      {/* Point names share a prefix and differ in their last characters. */}
      <AppText variant="control" numberOfLines={1} ellipsizeMode="middle" style={styles.value}>
        {value}
      </AppText>
      {children}
    </>
  );
  if (isLocked) return <View style={styles.selector}>{content}</View>;
  return (
    <Touchable label={label} aria-valuetext={value} style={styles.selector} onPress={onPress}>
      {content}
      <Icon name="expand-more" size={20} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  selector: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
  },
  value: { flexShrink: 1 },
});

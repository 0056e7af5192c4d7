import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '@/theme/dimensions';
import { palette } from '@/theme/palette';
import type { IconName } from '@/types/icon.types';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface StatusBadgeProps {
  text: string;
  color?: string;
  caption?: string;
  icon?: IconName;
}

export const StatusBadge: FC<StatusBadgeProps> = ({ text, color = palette.white, caption, icon }) => (
  <View accessible style={styles.container}>
    {caption !== undefined && (
      <AppText variant="small" color="caption">
        {caption}
      </AppText>
    )}
    <View style={[styles.badge, { borderColor: color }]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <AppText variant="badge" style={{ color }}>
        {text}
      </AppText>
    </View>
  </View>
);

const styles = StyleSheet.create({
  container: { alignItems: 'center' },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 6,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.input,
    backgroundColor: palette.navy,
  },
});

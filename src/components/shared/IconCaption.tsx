import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme/dimensions';
import type { IconName } from '@/types/icon.types';
import { AppText } from './AppText';
import { Icon } from './Icon';

export interface IconCaptionProps {
  icon: IconName;
  color: string;
  text: string;
  numberOfLines?: number;
}

/** A remark about a point, marked by an icon as well as a colour. */
export const IconCaption: FC<IconCaptionProps> = ({ icon, color, text, numberOfLines }) => (
  <View style={styles.row}>
    <Icon name={icon} size={18} color={color} />
    <AppText variant="caption" numberOfLines={numberOfLines} style={[styles.text, { color }]}>
      {text}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xs },
  text: { flex: 1 },
});

import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { palette } from '@/theme/palette';
import type { TextVariant } from '@/theme/typography';
import type { IconName } from '@/types/icon.types';

const MAX_UNABBREVIATED_COUNT = 9999;

interface MarkerCountProps {
  count: number;
  variant: TextVariant;
  icon?: IconName;
  iconColor?: string;
}

/** A marker has a fixed size, so this text does not scale. The marker's label gives the exact count. */
export const MarkerCount: FC<MarkerCountProps> = ({ count, variant, icon, iconColor = palette.white }) => (
  <View style={styles.row}>
    {icon && <Icon name={icon} size={12} color={iconColor} />}
    <AppText variant={variant} allowFontScaling={false} selectable={false} style={styles.count}>
      {count > MAX_UNABBREVIATED_COUNT ? `${Math.floor(count / 1000)}k` : count}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 1 },
  count: { color: palette.white },
});

import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { Touchable } from '@/components/shared/Touchable';
import { spacing } from '@/theme/dimensions';
import { palette } from '@/theme/palette';
import type { MenuAction } from '@/types/feedback.types';

interface MenuRowProps {
  action: MenuAction;
  onSelect: () => void;
}

export const MenuRow: FC<MenuRowProps> = ({ action: { icon, label, isDestructive, disabled }, onSelect }) => {
  const color = isDestructive ? palette.error : palette.navy;
  return (
    <Touchable label={label} disabled={disabled} style={styles.row} onPress={onSelect}>
      <Icon name={icon} color={color} />
      <AppText variant="control" style={[styles.label, { color }]}>
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderColor: palette.divider,
  },
  label: { flex: 1 },
});

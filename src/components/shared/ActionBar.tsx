import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '@/theme/dimensions';
import { palette } from '@/theme/palette';
import type { IconName } from '@/types/icon.types';
import { AppText } from './AppText';
import { FooterBar } from './FooterBar';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface BarAction {
  icon: IconName;
  label: string;
  accessibilityLabel?: string;
  isDestructive?: boolean;
  onPress: () => void;
}

interface ActionBarProps {
  actions: BarAction[];
  disabled?: boolean;
}

/** A footer of icon-and-label actions. */
export const ActionBar: FC<ActionBarProps> = ({ actions, disabled }) => (
  <FooterBar style={styles.bar}>
    {actions.map(({ icon, label, accessibilityLabel, isDestructive, onPress }) => {
      const color = isDestructive ? palette.error : palette.navy;
      return (
        <Touchable
          key={label}
          label={accessibilityLabel ?? label}
          disabled={disabled}
          style={styles.action}
          onPress={onPress}
        >
          <Icon name={icon} color={color} />
          <AppText variant="small" style={[styles.label, { color }]}>
            {label}
          </AppText>
        </Touchable>
      );
    })}
  </FooterBar>
);

const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
  action: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  label: { textAlign: 'center' },
});

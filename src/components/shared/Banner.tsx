import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { ToneContext } from '@/contexts/ToneContext';
import { spacing } from '@/theme/dimensions';
import { palette } from '@/theme/palette';
import type { IconName } from '@/types/icon.types';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface BannerProps {
  icon: IconName;
  message: string;
  action?: { label: string; onPress: () => void };
}

/** A warning that blocks nothing. */
export const Banner: FC<BannerProps> = ({ icon, message, action }) => (
  <ToneContext value="light">
    <View style={styles.banner}>
      <Icon name={icon} />
      <AppText role="alert" variant="caption" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable label={action.label} style={styles.action} onPress={action.onPress}>
          <AppText variant="badge" style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  </ToneContext>
);

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: palette.navy,
    backgroundColor: palette.fair,
  },
  message: { flex: 1, paddingVertical: spacing.xs },
  action: { justifyContent: 'center', maxWidth: '32%' },
  actionLabel: { textAlign: 'center', textDecorationLine: 'underline' },
});

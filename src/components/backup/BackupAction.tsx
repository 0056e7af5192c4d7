import type { ComponentProps, FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { spacing } from '@/theme/dimensions';

interface BackupActionProps extends ComponentProps<typeof Button> {
  hint: string;
}

export const BackupAction: FC<BackupActionProps> = ({ hint, ...buttonProps }) => (
  <View style={styles.action}>
    <Button {...buttonProps} />
    <AppText variant="caption" color="caption">
      {hint}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  action: { gap: spacing.sm, marginBottom: spacing.sm },
});

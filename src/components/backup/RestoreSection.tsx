import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { useRestoreBackup } from '@/hooks/backup/useRestoreBackup';
import { spacing } from '@/theme/dimensions';
import { palette } from '@/theme/palette';

export const RestoreSection: FC = () => {
  const { t } = useTranslation();
  const startRestore = useRestoreBackup();
  return (
    <View style={styles.section}>
      <Button icon="settings-backup-restore" variant="secondary" label={t('backup.restore')} onPress={startRestore} />
      <AppText variant="caption" color="caption">
        {t('backup.restoreHint')}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  section: {
    gap: spacing.md,
    marginTop: spacing.md,
    paddingTop: spacing.xl,
    borderTopWidth: 1,
    borderColor: palette.cardBorder,
  },
});

import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { CardTitle } from '@/components/shared/CardTitle';
import { StatusBadge } from '@/components/shared/StatusBadge';
import { formatByteSize } from '@/i18n/localizedFormats';
import { spacing } from '@/theme/dimensions';
import { palette } from '@/theme/palette';
import type { MissionUsage } from '@/types/storageUsage.types';

interface MissionUsageCardProps {
  usage: MissionUsage;
  onFreeUp: () => void;
  onRestore: () => void;
}

export const MissionUsageCard: FC<MissionUsageCardProps> = ({ usage, onFreeUp, onRestore }) => {
  const { t } = useTranslation();
  const { photoCount, freedCount, unexportedCount } = usage;
  const name = usage.missionName ?? t('storage.noMission');
  const hasImages = freedCount < photoCount;

  return (
    <Card>
      <CardTitle title={name}>
        <AppText variant="label">{formatByteSize(usage.sizeBytes)}</AppText>
      </CardTitle>
      <View style={styles.badges}>
        <AppText color="caption">{t('common.photoCount', { count: photoCount })}</AppText>
        {unexportedCount > 0 && (
          <StatusBadge text={t('storage.unexported', { count: unexportedCount })} color={palette.fair} />
        )}
        {hasImages && unexportedCount === 0 && <StatusBadge text={t('storage.exported')} color={palette.good} />}
        {freedCount > 0 && (
          <StatusBadge icon="usb" text={t('storage.freed', { count: freedCount })} color={palette.accent} />
        )}
      </View>
      {freedCount > 0 && (
        <>
          <AppText variant="caption" color="caption">
            {t('storage.freedLocation', { location: usage.backupLocation })}
          </AppText>
          <Button
            icon="settings-backup-restore"
            variant="secondary"
            label={t('storage.restoreImages')}
            onPress={onRestore}
          />
        </>
      )}
      {hasImages && (
        <Button
          icon="drive-file-move"
          label={t('storage.freeUp')}
          aria-label={t('storage.freeUpMission', { name })}
          onPress={onFreeUp}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});

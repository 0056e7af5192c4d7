import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { formatByteSize } from '@/i18n/localizedFormats';
import { isExportEmpty } from '@/services/export/summarizeExport';
import { spacing } from '@/theme/dimensions';
import type { ExportScope, ExportSummary } from '@/types/export.types';
import { joinLabels } from '@/utils/photoLabels';

interface ExportSummaryCardProps {
  scopeKind: ExportScope['kind'];
  summary: ExportSummary;
}

export const ExportSummaryCard: FC<ExportSummaryCardProps> = ({ scopeKind, summary }) => {
  const { t } = useTranslation();
  const { photoCount, resentPhotoCount, withdrawnFileCount, voiceNoteCount, pointCount, missionNames, sizeBytes } =
    summary;

  if (isExportEmpty(summary)) {
    return (
      <Card aria-live="polite" style={styles.card}>
        <AppText variant="title">{t('exporting.emptyTitle')}</AppText>
        <AppText color="caption">{t(`exporting.emptyMessages.${scopeKind}`)}</AppText>
      </Card>
    );
  }

  const details = joinLabels([
    missionNames.length > 1 ? t('exporting.missionCount', { count: missionNames.length }) : missionNames[0],
    pointCount > 0 && t('common.pointCount', { count: pointCount }),
    voiceNoteCount > 0 && t('exporting.voiceNoteCount', { count: voiceNoteCount }),
  ]);
  const captions = [
    resentPhotoCount > 0 && t('exporting.resent', { count: resentPhotoCount }),
    t(photoCount === 0 ? 'exporting.pointsOnly' : 'exporting.contents'),
    withdrawnFileCount > 0 && t('exporting.withdrawn', { count: withdrawnFileCount }),
  ].filter((caption) => caption !== false);
  return (
    <Card aria-live="polite" style={styles.card}>
      <AppText variant="title">
        {joinLabels([t('common.photoCount', { count: photoCount }), formatByteSize(sizeBytes)])}
      </AppText>
      {details !== '' && <AppText color="accent">{details}</AppText>}
      {captions.map((caption) => (
        <AppText key={caption} variant="caption" color="caption">
          {caption}
        </AppText>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
});

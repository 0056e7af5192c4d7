import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/shared/AppText';
import { useServices } from '@/contexts/ServicesContext';
import { formatByteSize } from '@/i18n/localizedFormats';
import { deleteMapFile } from '@/services/mapFiles/storedMapFiles';
import type { MapFileSummary } from '@/services/mapFiles/summarizeMapFiles';
import { palette } from '@/theme/palette';
import { joinLabels } from '@/utils/photoLabels';
import { DeletableCard } from './DeletableCard';
import { describeCoverage } from './describeCoverage';

interface MapFileCardProps {
  summary: MapFileSummary;
}

export const MapFileCard: FC<MapFileCardProps> = ({ summary }) => {
  const { t } = useTranslation();
  const services = useServices();
  const { mapFile, missionCoverage } = summary;
  const { id, name, content, sizeBytes } = mapFile;
  const size = formatByteSize(sizeBytes);
  const isComplete = missionCoverage?.coveredCount === missionCoverage?.pointCount;

  return (
    <DeletableCard
      name={name}
      confirmation={{ title: t('mapFiles.deleteTitle'), message: t('mapFiles.deleteMessage', { name, size }) }}
      onDelete={() => deleteMapFile(services, id)}
    >
      <AppText variant="caption" color="caption">
        {joinLabels([t(content === 'raster' ? 'mapFiles.content.raster' : 'mapFiles.content.vector'), size])}
      </AppText>
      {missionCoverage && (
        <AppText variant="caption" style={{ color: isComplete ? palette.good : palette.fair }}>
          {describeCoverage(summary, t)}
        </AppText>
      )}
    </DeletableCard>
  );
};

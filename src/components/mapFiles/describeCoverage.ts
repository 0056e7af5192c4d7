import type { TFunction } from 'i18next';
import type { MapFileSummary } from '@/services/mapFiles/summarizeMapFiles';

export const describeCoverage = ({ missionCoverage }: MapFileSummary, t: TFunction): string | null => {
  if (!missionCoverage) return null;
  if (missionCoverage.coveredCount === missionCoverage.pointCount) return t('mapFiles.coversAll', missionCoverage);
  return t(missionCoverage.coveredCount === 0 ? 'mapFiles.coversNone' : 'mapFiles.coversSome', missionCoverage);
};

import { i18n } from '@/i18n/i18n';
import type { MissionPoint } from '@/types/mission.types';
import type { ReportMission } from '@/types/report.types';
import { formatCoordinates } from '@/utils/geoFormatting';
import { joinLabels } from '@/utils/photoLabels';
import type { Row } from '../layout/createPageFlow';
import { statusColors, textStyles } from '../layout/pageStyles';
import { buildValueRows, formatTimestamp } from './commonRows';
import { drawPhotoSection } from './drawPhotoSection';
import type { ReportContext } from './reportContext.types';

const buildVisitRows = ({ canvas, content }: ReportContext, point: MissionPoint): Row[] => {
  const labels = i18n.t('report.columns', { returnObjects: true });
  const status = point.visitOutcome ?? 'pending';
  const statusStyle = { ...textStyles.strong, color: statusColors[status] };
  const visitValues = [
    { label: labels.outcome, value: i18n.t(`missions.pointStatus.${status}`), style: statusStyle },
    { label: labels.visitedAt, value: formatTimestamp(point.visitedAt) },
    { label: labels.coordinates, value: formatCoordinates(point, content.displayOptions.coordFormat) },
  ];
  const commentValues = point.visitComment === '' ? [] : [{ label: labels.comment, value: point.visitComment }];
  return [...buildValueRows(canvas, visitValues, visitValues.length), ...buildValueRows(canvas, commentValues, 1)];
};

/** Draws a section for each point that has a visit, a comment or a photo. The table already describes the others. */
export const drawPointSections = async (context: ReportContext, mission: ReportMission): Promise<void> => {
  const hasSeveralMissions = context.content.missions.length > 1;
  for (const { point, photos } of mission.listedPoints) {
    if (point.visited || point.visitComment !== '' || photos.length > 0) {
      const title = joinLabels([point.name, hasSeveralMissions && mission.name]);
      await drawPhotoSection(context, { title, detailRows: buildVisitRows(context, point), photos });
    }
    await context.advanceProgress('point');
  }
};

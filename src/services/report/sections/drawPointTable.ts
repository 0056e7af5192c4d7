import type { EntryOutline, PointOutline } from '@/types/report.types';
import { formatCoordinates } from '@/utils/geoFormatting';
import { groupByKey } from '@/utils/groupByKey';
import { joinLabels } from '@/utils/photoLabels';
import { statusStyles, textStyles } from '../layout/pageStyles';
import { buildTextRow, formatOutcome, formatTimestamp } from './commonRows';
import { drawTable, PAGE_COLUMN_WIDTH, type TableColumn } from './drawTable';
import type { ReportContext } from './reportContext.types';

/** The point's sheet has the full text. */
const MAX_LINE_COUNT = 3;

const buildColumns = (context: ReportContext): TableColumn<PointOutline>[] => {
  const { content, labels } = context;
  return [
    { header: labels.point, width: 86, getText: ({ point }) => point.name, getStyle: () => textStyles.strong },
    {
      header: labels.coordinates,
      width: 96,
      getText: ({ point }) => formatCoordinates(point, content.displayOptions.coordFormat),
      getStyle: () => textStyles.caption,
    },
    {
      header: labels.outcome,
      width: 64,
      getText: ({ point }) => formatOutcome(context, point),
      getStyle: ({ point }) => statusStyles[point.visitOutcome ?? 'pending'],
    },
    {
      header: labels.visitedAt,
      width: 76,
      getText: ({ point }) => formatTimestamp(point.visitedAt),
      getStyle: () => textStyles.caption,
    },
    { header: labels.photoCount, width: 40, getText: ({ photoCount }) => String(photoCount) },
    {
      header: labels.comment,
      maxLineCount: MAX_LINE_COUNT,
      getText: ({ point }) => point.visitComment,
      getStyle: () => textStyles.caption,
    },
    { header: labels.page, width: PAGE_COLUMN_WIDTH, getText: () => '' },
  ];
};

/** Starts a page for the table of each mission. */
export const drawPointTable = async (context: ReportContext, outlines: EntryOutline[]): Promise<void> => {
  const { canvas, flow, navigation, content, labels } = context;
  const outlinesByMission = groupByKey(
    outlines.filter((outline) => outline.point !== null),
    ({ mission }) => mission,
  );
  for (const [mission, items] of outlinesByMission) {
    const title = joinLabels([labels.pointTable, !content.isMission && mission.name]);
    flow.startPage();
    navigation.addBookmark(title);
    flow.drawRow(buildTextRow(canvas, title, textStyles.heading));
    await drawTable(context, {
      columns: buildColumns(context),
      items,
      getLink: ({ point, hasSheet }) => (hasSheet ? { anchorId: point.id, fallbackLabel: '' } : null),
    });
  }
};

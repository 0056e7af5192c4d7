import { i18n } from '@/i18n/i18n';
import type { MissionPoint } from '@/types/mission.types';
import type { EntryOutline, ReportMission } from '@/types/report.types';
import { groupByKey } from '@/utils/groupByKey';
import { joinLabels } from '@/utils/photoLabels';
import { measureRowsHeight } from '../layout/createPageFlow';
import { BLOCK_GAP, textStyles } from '../layout/pageStyles';
import { buildTextRow } from './commonRows';
import { drawTable, PAGE_COLUMN_WIDTH } from './drawTable';
import type { ReportContext } from './reportContext.types';

/** The point's sheet has every defect. */
const MAX_LINE_COUNT = 8;
/** The table's header and first row. */
const MIN_TABLE_HEIGHT = 40;

interface DefectRow {
  point: MissionPoint;
  defectLabels: string[];
  volumeNumber: number;
}

const listDefectRows = (missionId: string, volumes: EntryOutline[][]): DefectRow[] =>
  volumes.flatMap((outlines, volumeIndex) =>
    outlines
      .filter((outline) => outline.point !== null)
      .filter(({ point, defectLabels }) => point.missionId === missionId && defectLabels.length > 0)
      .map(({ point, defectLabels }) => ({ point, defectLabels, volumeNumber: volumeIndex + 1 })),
  );

/** Returns `State: Cracked (12) · Pruning needed (3)`, most frequent first. */
const formatDefectTotals = (rows: DefectRow[]): string => {
  const groups = groupByKey(
    rows.flatMap(({ defectLabels }) => defectLabels),
    (label) => label,
  );
  return joinLabels(
    [...groups]
      .sort(([, first], [, second]) => second.length - first.length)
      .map(([label, { length }]) => `${label} (${length})`),
  );
};

/** Lists the defects of every volume. A row gives the page of its point, or its volume if that is another. */
export const drawDefectTable = async (
  context: ReportContext,
  { mission }: ReportMission,
  volumes: EntryOutline[][],
): Promise<void> => {
  const { canvas, flow, labels } = context;
  const items = listDefectRows(mission.id, volumes);
  const title = joinLabels([labels.defects, items.length > 0 && i18n.t('common.pointCount', { count: items.length })]);
  const leadingRows = [
    buildTextRow(canvas, title, textStyles.heading),
    buildTextRow(canvas, formatDefectTotals(items) || labels.noDefects, textStyles.body),
  ];

  flow.advanceCursor(BLOCK_GAP);
  flow.reserveHeight(measureRowsHeight(leadingRows) + MIN_TABLE_HEIGHT);
  leadingRows.forEach(flow.drawRow);
  await drawTable(context, {
    columns: [
      { header: labels.point, width: 110, getText: ({ point }) => point.name, getStyle: () => textStyles.strong },
      { header: labels.defects, maxLineCount: MAX_LINE_COUNT, getText: ({ defectLabels }) => joinLabels(defectLabels) },
      { header: labels.page, width: PAGE_COLUMN_WIDTH, getText: () => '' },
    ],
    items,
    getLink: ({ point, volumeNumber }) => ({ anchorId: point.id, fallbackLabel: `${labels.volume} ${volumeNumber}` }),
  });
};

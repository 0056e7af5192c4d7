import type { EntryOutline, ReportEntry, ReportSurvey } from '@/types/report.types';

/**
 * pdf-lib holds a whole file in memory, twice while it serializes it. This keeps a file under 50 MB, and a working day
 * of 420 photos in one. A sheet without photos counts as one.
 */
export const MAX_VOLUME_FIGURE_COUNT = 440;

export const countFigures = ({ surveys }: ReportEntry): number =>
  surveys.reduce((sum, { figures }) => sum + figures.length, 0);

/** Returns groups of consecutive items. Only a group of one item can exceed `maxSize`. */
export const groupBySize = <Item>(items: Item[], measureItem: (item: Item) => number, maxSize: number): Item[][] => {
  let group: Item[] = [];
  let groupSize = 0;
  const groups = [group];
  for (const item of items) {
    const itemSize = measureItem(item);
    if (groupSize > 0 && groupSize + itemSize > maxSize) {
      group = [];
      groupSize = 0;
      groups.push(group);
    }
    group.push(item);
    groupSize += itemSize;
  }
  return items.length > 0 ? groups : [];
};

/** Returns `entry` alone, unless it has more than `maxFigureCount` figures. An even limit never splits a pair. */
export const splitEntry = (entry: ReportEntry, maxFigureCount: number): ReportEntry[] => {
  if (countFigures(entry) <= maxFigureCount) return [entry];
  const splitSurvey = (survey: ReportSurvey): ReportSurvey[] =>
    groupBySize(survey.figures, () => 1, maxFigureCount).map((figures) => ({ ...survey, figures }));
  const surveyGroups = groupBySize(entry.surveys.flatMap(splitSurvey), ({ figures }) => figures.length, maxFigureCount);
  return surveyGroups.map((surveys) => ({ ...entry, surveys }));
};

/** An empty report has one volume, for its summary. */
export const splitIntoVolumes = (outlines: EntryOutline[], maxFigureCount: number): EntryOutline[][] =>
  outlines.length === 0
    ? [[]]
    : groupBySize(outlines, ({ hasSheet, figureCount }) => (hasSheet ? Math.max(1, figureCount) : 0), maxFigureCount);

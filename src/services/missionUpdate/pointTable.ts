import { parse } from 'date-fns/parse';
import { parseISO } from 'date-fns/parseISO';
import { englishTranslations } from '@/i18n/en/translations';
import { frenchTranslations } from '@/i18n/fr/translations';
import type { VisitOutcome } from '@/types/mission.types';
import type { ColleagueVisit } from '@/types/missionUpdate.types';
import type { RoutePoint } from '@/types/routeImport.types';
import { getAttribute } from './matchPoints';

/** The translations that a point table was exported with. */
type TableLanguage = typeof englishTranslations;

const OUTCOMES: VisitOutcome[] = ['done', 'inaccessible', 'notFound'];

/** Returns null unless `headers` are those of a point table that Jalon exported. */
export const findPointTableLanguage = (headers: string[]): TableLanguage | null =>
  [englishTranslations, frenchTranslations].find(({ exporting: { columns } }) =>
    [columns.pointName, columns.mission, columns.visited, columns.photoCount].every((header) =>
      headers.includes(header),
    ),
  ) ?? null;

/** A French spreadsheet saves the date again as day, month, year. An English one can put either first. */
const parseVisitTime = (text: string, language: TableLanguage): number | null => {
  const isFrenchDate = language === frenchTranslations && text.includes('/');
  return (isFrenchDate ? parse(text.slice(0, 16), 'dd/MM/yyyy HH:mm', 0) : parseISO(text)).getTime() || null;
};

/** Returns null for a point that was still to visit. */
export const readTableVisit = (
  { importedAttributes }: RoutePoint,
  language: TableLanguage,
): Omit<ColleagueVisit, 'point'> | null => {
  const { columns } = language.exporting;
  const readCell = (header: string): string => getAttribute(importedAttributes, header);
  const outcome = OUTCOMES.find((name) => language.missions.pointStatus[name] === readCell(columns.visitOutcome));
  if (!outcome) return null;
  return {
    outcome,
    comment: readCell(columns.visitComment),
    surveyorName: readCell(columns.surveyor),
    visitedAt: parseVisitTime(readCell(columns.visitedAt), language),
  };
};

/**
 * Returns a function that keeps only `listHeaders` among the attributes of a row, whose other columns are the work of
 * the table's author. The export qualifies a list's header if one of its own columns has that name.
 */
export const createListAttributeFilter = (
  listHeaders: string[],
  tableHeaders: string[],
  language: TableLanguage,
): ((point: RoutePoint) => RoutePoint) => {
  const headerPairs = listHeaders.map((header) => {
    const qualifiedHeader = `${header} (${language.exporting.importedQualifier})`;
    return { header, tableHeader: tableHeaders.includes(qualifiedHeader) ? qualifiedHeader : header };
  });
  return (point) => {
    const entries = headerPairs.map(
      ({ header, tableHeader }) => [header, getAttribute(point.importedAttributes, tableHeader)] as const,
    );
    return { ...point, importedAttributes: Object.fromEntries(entries.filter(([, value]) => value !== '')) };
  };
};

import { lightFormat } from 'date-fns/lightFormat';
import { i18n } from '@/i18n/i18n';
import { createProjection } from '@/services/projection/createProjection';
import { findProjectedSystem, type ProjectedPosition } from '@/services/projection/projectedSystems';
import type { TableColumn } from '@/types/export.types';
import type { Mission } from '@/types/mission.types';
import type { Photo } from '@/types/photo.types';
import { createNameAllocator } from '@/utils/createNameAllocator';

type MissionPosition = Pick<Photo, 'missionId' | 'lat' | 'lon'>;

export const roundToHundredths = (value: number | null | undefined): number | null =>
  typeof value === 'number' ? Number(value.toFixed(2)) : null;

/** Keeps 7 decimals, which is about a centimetre. */
export const roundCoordinate = (degrees: number | undefined): number | null =>
  degrees === undefined ? null : Number(degrees.toFixed(7));

/** Returns `YYYY-MM-DD HH:mm:ss` in the phone's time zone. */
export const formatTimestamp = (timestamp: number | null | undefined): string | null =>
  typeof timestamp === 'number' ? lightFormat(timestamp, 'yyyy-MM-dd HH:mm:ss') : null;

/** Puts several values in one cell. */
export const joinValues = (values: string[]): string | null => values.join(' | ') || null;

const qualifyColumn = <Row>(column: TableColumn<Row>): TableColumn<Row> => ({
  ...column,
  header: `${column.header} (${column.qualifier})`,
});

/** Qualifies every use of a header that several templates share, so that its meaning does not depend on their order. */
export const qualifySharedHeaders = <Row>(columns: TableColumn<Row>[]): TableColumn<Row>[] =>
  columns.map((column) =>
    columns.some(({ header, qualifier }) => header === column.header && qualifier !== column.qualifier)
      ? qualifyColumn(column)
      : column,
  );

/** Makes the headers unique ignoring case, as GIS layers require. A column without a `qualifier` keeps its header. */
export const deduplicateHeaders = <Row>(columns: TableColumn<Row>[]): TableColumn<Row>[] => {
  const { isAllocated, allocateName } = createNameAllocator();
  for (const { header, qualifier } of columns) if (qualifier === undefined) allocateName(header);
  return columns.map((column) => {
    if (column.qualifier === undefined) return column;
    const { header } = isAllocated(column.header) ? qualifyColumn(column) : column;
    return { ...column, header: allocateName(header) };
  });
};

/** Returns X, Y and system columns in the system of each row's mission, or none if no mission is projected. */
export const buildProjectedColumns = <Row>(
  missions: Mission[],
  getPosition: (row: Row) => MissionPosition,
): TableColumn<Row>[] => {
  const projectionsByMission = new Map(
    missions.flatMap(({ id, crs }) => {
      const system = crs === null ? undefined : findProjectedSystem(crs);
      return system ? [[id, { crs, ...createProjection(system) }] as const] : [];
    }),
  );
  if (projectionsByMission.size === 0) return [];

  const projectRow = (row: Row): (ProjectedPosition & Pick<Mission, 'crs'>) | null => {
    const { missionId, lat, lon } = getPosition(row);
    const projection = projectionsByMission.get(missionId ?? '');
    if (!projection || lat === null || lon === null) return null;
    return { ...projection.toProjected({ lat, lon }), crs: projection.crs };
  };
  return [
    { header: 'X', getValue: (row) => roundToHundredths(projectRow(row)?.x) },
    { header: 'Y', getValue: (row) => roundToHundredths(projectRow(row)?.y) },
    { header: i18n.t('exporting.columns.crs'), getValue: (row) => projectRow(row)?.crs ?? null },
  ];
};

import { i18n } from '@/i18n/i18n';
import { createProjection } from '@/services/projection/createProjection';
import { findProjectedSystem, type ProjectedPosition } from '@/services/projection/projectedSystems';
import type { TableColumn } from '@/types/export.types';
import type { Mission } from '@/types/mission.types';
import type { Photo } from '@/types/photo.types';
import { createNameAllocator } from '../createNameAllocator';

type MissionPosition = Pick<Photo, 'missionId' | 'lat' | 'lon'>;

export const roundToHundredths = (value: number | null | undefined): number | null =>
  typeof value === 'number' ? Number(value.toFixed(2)) : null;

export const qualifyColumn = <Row>({ qualifier, ...column }: TableColumn<Row>): TableColumn<Row> =>
  qualifier === undefined ? column : { ...column, header: `${column.header} (${qualifier})` };

/** Makes the headers unique ignoring case, as GIS layers require. */
export const deduplicateHeaders = <Row>(columns: TableColumn<Row>[]): TableColumn<Row>[] => {
  const { isAllocated, allocateName } = createNameAllocator();
  return columns.map((column) => {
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

import type { Services } from '@/services/createServices';
import { addMissionLayers, MAX_VERTEX_COUNT } from '@/services/missionLayers/editMissionLayers';
import { createMission } from '@/services/missions/editMission';
import type { Mission } from '@/types/mission.types';
import type { TaskControl } from '@/types/task.types';
import { normalizeHeader } from './headerMatching';
import { buildImportSettings } from './mapping/importSettings';
import type { ImportedRouteFile } from './parseRouteFile';
import { readShapeLayers } from './readShapeLayers';

const ADDRESS_HEADER_PATTERN = /^((full|site|street) )?(adresse|address)( complete| postale)?$|^(rue|voie|street)$/;
const INSTRUCTION_HEADER_PATTERN = /^(safety )?(consigne|instruction)s?( (de )?securite)?$|^(securite|safety)$/;

/** Stores a mission with the points of a list and the choices that read it, and resolves to its id. */
export const createImportedMission = (
  services: Services,
  mission: Pick<Mission, 'name' | 'templateId'>,
  { source, choices, result: route }: ImportedRouteFile,
  control?: TaskControl,
): Promise<string> => {
  const findHeader = (pattern: RegExp): string | undefined =>
    route.columns.find(
      ({ header }, index) => index !== route.columnMapping.nameColumnIndex && pattern.test(normalizeHeader(header)),
    )?.header;
  const importedMission = {
    ...mission,
    sourceFile: source.fileName,
    crs: route.crs,
    points: route.points,
    captionColumn: findHeader(ADDRESS_HEADER_PATTERN),
    instructionColumn: findHeader(INSTRUCTION_HEADER_PATTERN),
    importSettings: buildImportSettings(route, choices),
  };
  return createMission(services, importedMission, control);
};

/** Adds the lines and areas of a list's file to the mission's map. */
export const importListShapes = async (
  services: Services,
  missionId: string,
  { source }: ImportedRouteFile,
  control: TaskControl,
): Promise<void> => {
  const layers = await readShapeLayers(services, source.files, { ...control, maxVertexCount: MAX_VERTEX_COUNT });
  await addMissionLayers(services, missionId, source.fileName, layers, { ...control, onProgress: undefined });
};

import '@/polyfills';
import { listMissionPoints } from '@dev/sampleData/listMissionPoints';
import { findMission } from '@/services/missions/missionQueries';
import { applyMissionUpdate } from '@/services/missionUpdate/applyMissionUpdate';
import { buildUpdateChoices } from '@/services/missionUpdate/buildUpdateChoices';
import { listStoredPoints } from '@/services/missionUpdate/missionUpdateQueries';
import { planMissionUpdate } from '@/services/missionUpdate/planMissionUpdate';
import { createImportedMission } from '@/services/routeImport/createImportedMission';
import { parseRouteFile } from '@/services/routeImport/parseRouteFile';
import { createPickedFile } from './files';

const DEFAULT_OPTIONS = { keyHeader: null, importsVisits: true, updatesList: false };

/** Imports `content` as a mission, and returns the operations of its update screen. */
export const importListedMission = async (services, content, choices = {}) => {
  const { database } = services;
  const firstFile = await parseRouteFile(services, { files: [createPickedFile('first.csv', content)], ...choices });
  const missionId = await createImportedMission(services, { name: 'North', templateId: null }, firstFile);

  const readRevision = (revisedContent) =>
    parseRouteFile(services, {
      files: [createPickedFile('revised.csv', revisedContent)],
      buildChoices: (layers) => buildUpdateChoices(layers, findMission(database, missionId).importSettings),
    });
  const listPoints = () => listMissionPoints(database, missionId);

  return {
    missionId,
    listPoints,
    listNames: () => listPoints().map(({ name }) => name),
    getPoint: (pointName) => listPoints().find(({ name }) => name === pointName),
    planUpdate: async (revisedContent, options = {}) => {
      const { result } = await readRevision(revisedContent);
      return planMissionUpdate(await listStoredPoints(database, missionId), result, { ...DEFAULT_OPTIONS, ...options });
    },
    applyUpdate: async (revisedContent, options = {}) =>
      applyMissionUpdate(services, missionId, await readRevision(revisedContent), { ...DEFAULT_OPTIONS, ...options }),
  };
};

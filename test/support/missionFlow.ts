import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTestPhone, openTab, pressButton, relaunchApp } from './app';
import { exportEntries, parseCsvRecords, readArchiveEntries } from './archives';
import { backUpToDrive, createPhoneWithDrive, restoreFromDrive } from './backup';
import { readFileAtUri } from './files';
import { insertMission, insertTemplate } from './records';

const TABLE_PATHS = ['points.csv', 'spans.csv', 'spans.geojson'];

/** Resolves to a phone with a mission that has `templateContent`, whose first point is selected in Capture. */
export const createPhoneWithMission = async (templateContent, missionValues) => {
  const phone = await createTestPhone();
  const template = insertTemplate(phone, templateContent);
  const { mission, points } = insertMission(phone, { templateId: template.id, ...missionValues });
  await phone.preferences.setItem('captureSelection', JSON.stringify({ templateId: null, pointId: points[0].id }));
  return { phone, template, mission, points };
};

export const countTaps = async (runSteps) => {
  const pressSpy = jest.spyOn(fireEvent, 'press');
  await runSteps();
  const tapCount = pressSpy.mock.calls.length;
  pressSpy.mockRestore();
  return tapCount;
};

export const emitFixes = (phone, fixCount, changes) =>
  act(async () => {
    for (let index = 0; index < fixCount; index += 1) phone.location.emitFix(changes);
  });

export const completePoint = async () => {
  await pressButton('Done, next');
  await screen.findByRole('button', { name: 'Take photo' });
};

export const openMission = async ({ name }) => {
  await openTab('Missions');
  await pressButton(name);
};

const selectTables = (entries) => TABLE_PATHS.map((path) => entries[path]?.toString());

/**
 * Restarts the app, shares the mission's ZIP and resolves to its entries. It also asserts that a new phone exports the
 * same tables after a backup and a restore.
 */
export const exportAfterRestart = async (phone, mission) => {
  await relaunchApp(phone);
  await openMission(mission);
  await pressButton('Export mission');
  await pressButton('Share ZIP');
  await waitFor(() => expect(phone.system.shareRequests).toHaveLength(1));
  const entries = await readArchiveEntries(
    readFileAtUri(phone.fileStorage, phone.system.shareRequests[0].files[0].uri),
  );

  await backUpToDrive(phone);
  const newPhone = await createPhoneWithDrive(phone);
  await restoreFromDrive(newPhone);
  const restoredEntries = await exportEntries(newPhone, { scope: { kind: 'mission', missionId: mission.id } });
  expect(selectTables(restoredEntries)).toEqual(selectTables(entries));
  return entries;
};

export const exportPointRecords = async (phone, mission) =>
  parseCsvRecords((await exportAfterRestart(phone, mission))['points.csv']);

import { isDeepStrictEqual } from 'node:util';
import { backUpToDrive, createPhoneWithDrive, readPhoneContent, restoreFromDrive } from '@test/support/backup';
import { reconcileStorage } from '@/services/photos/reconcileStorage';
import { collectViolations, inspectStorage, listLostValues } from './inspectStorage';
import { SCENARIOS } from './scenarios';
import { openSnapshot, relaunchApp, runBaseline, simulateKills, takeSnapshot } from './simulateFaults';

const resultsByName = new Map();

const runScenario = async (scenario) => {
  const baseline = await runBaseline(scenario);
  const runs = [];
  for (const { label, snapshot } of await simulateKills(scenario, baseline)) {
    const services = await relaunchApp(snapshot);
    runs.push({ label, snapshot, state: inspectStorage(services), relaunchSnapshot: takeSnapshot(services) });
  }
  return { baseline, runs };
};

const getResult = async (name) => {
  if (!resultsByName.has(name)) resultsByName.set(name, await runScenario(SCENARIOS[name]));
  return resultsByName.get(name);
};

const restoreOnNewPhone = async (services) => {
  const newPhone = await createPhoneWithDrive(services);
  await restoreFromDrive(newPhone);
  return newPhone;
};

describe('crash safety', () => {
  describe.each(Object.keys(SCENARIOS))('%s, killed at each write', (name) => {
    let baseline, runs;

    beforeAll(async () => {
      ({ baseline, runs } = await getResult(name));
      expect(runs).not.toHaveLength(0);
    });

    it('leaves no visible row without its files', () => {
      expect(collectViolations(runs, ({ state }) => state.damagedPaths)).toEqual([]);
    });

    it('keeps every committed original', () => {
      expect(collectViolations(runs, ({ state }) => listLostValues('intactOriginalPaths', state, baseline))).toEqual(
        [],
      );
    });

    it('leaves no temporary or unreferenced file', () => {
      expect(collectViolations(runs, ({ state }) => state.unreferencedPaths)).toEqual([]);
    });

    it('leaves each record either unchanged or complete', () => {
      const { initialState, finalState, context } = baseline;
      const listPartialKeys = ({ state: { records } }) =>
        Object.keys({ ...initialState.records, ...records })
          // A recovered capture has no draft. It has its own tests below.
          .filter((key) => key !== context?.record?.id)
          .filter(
            (key) => ![initialState, finalState].some((state) => isDeepStrictEqual(state.records[key], records[key])),
          );

      expect(collectViolations(runs, listPartialKeys)).toEqual([]);
    });
  });

  describe.each(['capture', 'retake'])('%s, killed after the image has left the cache', (name) => {
    let record, runs;

    const isImported = ({ snapshot }) => ![...snapshot.files.keys()].some((path) => path.startsWith('cache/'));
    const expectRecovered = ({ records }) =>
      expect(records[record.id]).toMatchObject({ status: 'active', createdAt: record.createdAt, lat: record.lat });

    beforeAll(async () => {
      const result = await getResult(name);
      record = result.baseline.context.record;
      runs = result.runs.filter(isImported);
      expect(runs).not.toHaveLength(0);
    });

    it('recovers the photo with its time and position', () => {
      runs.forEach(({ state }) => expectRecovered(state));
    });

    it('recovers the photo if the recovery is killed too', async () => {
      const recovery = { createOperation: (services) => () => reconcileStorage(services) };

      for (const { snapshot } of await simulateKills(recovery, { initialSnapshot: runs[0].snapshot })) {
        expectRecovered(inspectStorage(await relaunchApp(snapshot)));
      }
      expect.hasAssertions();
    });
  });

  it('saves either no photo or every photo of a series', async () => {
    const { baseline, runs } = await getResult('series save');

    for (const { state } of runs) {
      expect([baseline.initialState.records, baseline.finalState.records]).toContainEqual(state.records);
    }
  });

  it('keeps the previous backup restorable after a killed backup', async () => {
    const { baseline, runs } = await getResult('backup');

    for (const { snapshot } of runs) {
      const newPhone = await restoreOnNewPhone(await openSnapshot(snapshot));

      expect(inspectStorage(newPhone).intactOriginalPaths).toContain(baseline.context.backedUpPhoto.originalPath);
    }
  });

  it('completes a killed backup when it is repeated', async () => {
    for (const { relaunchSnapshot } of (await getResult('backup')).runs) {
      const services = await openSnapshot(relaunchSnapshot);

      await backUpToDrive(services);

      expect(readPhoneContent(await restoreOnNewPhone(services))).toEqual(readPhoneContent(services));
    }
  });

  it('completes a killed restore when it is repeated', async () => {
    const { baseline, runs } = await getResult('restore');
    const expectedContent = readPhoneContent(await openSnapshot(baseline.finalSnapshot));

    for (const { relaunchSnapshot } of runs) {
      const services = await openSnapshot(relaunchSnapshot);

      await restoreFromDrive(services);

      expect(readPhoneContent(services)).toEqual(expectedContent);
    }
  });
});

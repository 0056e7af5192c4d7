import { isDeepStrictEqual } from 'node:util';
import { backUpToDrive, createPhoneWithDrive, readPhoneContent, restoreFromDrive } from '@test/support/backup';
import { i18n } from '@/i18n/i18n';
import { reconcileStorage } from '@/services/recovery/reconcileStorage';
import { collectViolations, inspectStorage, listLostValues } from './inspectStorage';
import { REPAIR_SCENARIO, SCENARIOS } from './scenarios';
import {
  openSnapshot,
  relaunchApp,
  runBaseline,
  simulateFullDisks,
  simulateKills,
  takeSnapshot,
} from './simulateFaults';

const killResultsByName = new Map();

const runKillScenario = async (scenario) => {
  const baseline = await runBaseline(scenario);
  const runs = [];
  for (const { label, snapshot } of await simulateKills(scenario, baseline)) {
    const services = await relaunchApp(snapshot);
    runs.push({ label, snapshot, state: inspectStorage(services), relaunchSnapshot: takeSnapshot(services) });
  }
  return { baseline, runs };
};

const getKillResult = async (name) => {
  if (!killResultsByName.has(name)) killResultsByName.set(name, await runKillScenario(SCENARIOS[name]));
  return killResultsByName.get(name);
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
      ({ baseline, runs } = await getKillResult(name));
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
      const result = await getKillResult(name);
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

  it('saves either no photo or every photo of a survey', async () => {
    const { baseline, runs } = await getKillResult('survey save');

    for (const { state } of runs) {
      expect([baseline.initialState.records, baseline.finalState.records]).toContainEqual(state.records);
    }
  });

  it('keeps the previous backup restorable after a killed backup', async () => {
    const { baseline, runs } = await getKillResult('backup');

    for (const { snapshot } of runs) {
      const newPhone = await restoreOnNewPhone(await openSnapshot(snapshot));

      expect(inspectStorage(newPhone).intactOriginalPaths).toContain(baseline.context.backedUpPhoto.originalPath);
    }
  });

  it('completes a killed backup when it is repeated', async () => {
    for (const { relaunchSnapshot } of (await getKillResult('backup')).runs) {
      const services = await openSnapshot(relaunchSnapshot);

      await backUpToDrive(services);

      expect(readPhoneContent(await restoreOnNewPhone(services))).toEqual(readPhoneContent(services));
    }
  });

  it.each(['restore', 'restore of an update'])('completes a killed %s when it is repeated', async (name) => {
    const { baseline, runs } = await getKillResult(name);
    const expectedContent = readPhoneContent(await openSnapshot(baseline.finalSnapshot));

    for (const { relaunchSnapshot } of runs) {
      const services = await openSnapshot(relaunchSnapshot);

      await restoreFromDrive(services);

      expect(readPhoneContent(services)).toEqual(expectedContent);
    }
  });

  it('completes a killed repair of an original when it is repeated', async () => {
    const baseline = await runBaseline(REPAIR_SCENARIO);

    for (const { snapshot } of await simulateKills(REPAIR_SCENARIO, baseline)) {
      const services = await relaunchApp(snapshot);

      await restoreFromDrive(services);

      expect(inspectStorage(services)).toEqual(baseline.finalState);
    }
    expect(baseline.finalState.damagedPaths).toEqual([]);
  });

  describe.each(Object.keys(SCENARIOS))('%s, with a full disk at each write', (name) => {
    let baseline, runs;

    beforeAll(async () => {
      ({ baseline } = await getKillResult(name));
      runs = await simulateFullDisks(SCENARIOS[name], baseline);
      for (const run of runs) run.retryState = inspectStorage(await relaunchApp(run.retrySnapshot));
      expect(runs).not.toHaveLength(0);
    });

    it('names the cause unless the operation completes', () => {
      const expectedTexts = { phone: 'Free some space, then try again.', drive: i18n.t('backup.errors.writeFailed') };

      for (const { message, volume, state } of runs) {
        if (message === null) expect(state.records).toEqual(baseline.finalState.records);
        else expect(message).toContain(expectedTexts[volume]);
      }
    });

    it('keeps every note', () => {
      expect(collectViolations(runs, ({ state }) => listLostValues('notes', state, baseline))).toEqual([]);
    });

    it('leaves no visible row without its files', () => {
      const listDamagedPaths = ({ state, retryState }) => [...state.damagedPaths, ...retryState.damagedPaths];

      expect(collectViolations(runs, listDamagedPaths)).toEqual([]);
    });

    it('gives the uninterrupted result on a retry', () => {
      runs.forEach(({ retryState }) => expect(retryState.records).toEqual(baseline.finalState.records));
    });

    it('leaves no temporary or unreferenced file', () => {
      expect(collectViolations(runs, ({ retryState }) => retryState.unreferencedPaths)).toEqual([]);
    });
  });
});

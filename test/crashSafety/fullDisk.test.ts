import { i18n } from '@/i18n/i18n';
import { collectViolations, inspectStorage, listLostValues } from './inspectStorage';
import { SCENARIOS } from './scenarios';
import { relaunchApp, runBaseline, simulateFullDisks } from './simulateFaults';

describe('crash safety', () => {
  describe.each(Object.entries(SCENARIOS))('%s, with a full disk at each write', (_name, scenario) => {
    let baseline, runs;

    beforeAll(async () => {
      baseline = await runBaseline(scenario);
      runs = await simulateFullDisks(scenario, baseline);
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

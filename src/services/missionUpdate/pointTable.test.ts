import { exportEntries } from '@test/support/archives';
import { createTestServices } from '@test/support/createTestServices';
import { importListedMission } from '@test/support/missionUpdates';
import { insertMission } from '@test/support/records';
import { i18n } from '@/i18n/i18n';
import { readRevision } from '@/services/database/versionedTables';
import { recordVisit } from '@/services/missions/pointVisits';

const VISIT_TIME = Date.parse('2027-01-07T14:32:05+01:00');
const COLLEAGUE_POINTS = [
  { name: '0747', lat: 45.1, visitOutcome: 'done', importedAttributes: { Mission: 'Lot 4' } },
  { name: '0748', lat: 45.101, visitOutcome: 'inaccessible', visitComment: '=Locked; "dog"' },
  { name: '0749 renamed', lat: 45.102, visitOutcome: 'notFound' },
  { name: 'Extra', lat: 45.2, visitOutcome: 'done' },
].map((point) => ({ ...point, lon: 3, visited: true, visitedAt: VISIT_TIME }));

let services, mission;

const exportColleagueFile = async (path, language = 'en', points = COLLEAGUE_POINTS) => {
  const colleagueServices = await createTestServices();
  insertMission(colleagueServices, { points });
  await i18n.changeLanguage(language);
  const entries = await exportEntries(colleagueServices);
  await i18n.changeLanguage('en');
  return new Uint8Array(entries[path]);
};

beforeEach(async () => {
  services = await createTestServices();
  mission = await importListedMission(
    services,
    'Appui,lat,lon,Mission\n0747,45.1,3,Lot 4\n0748,45.101,3,\n0749,45.102,3,\n0750,45.103,3,',
  );
});

describe('mission update: the point table of a colleague', () => {
  describe.each(['points.csv', 'points.geojson', 'survey.xlsx'])('%s', (path) => {
    it.each(['en', 'fr'])('adds its visits in %s, and leaves the list as it is', async (language) => {
      await mission.applyUpdate(await exportColleagueFile(path, language));

      expect(mission.listPoints()).toMatchObject([
        { name: '0747', visitOutcome: 'done', visitedAt: VISIT_TIME },
        { name: '0748', visitOutcome: 'inaccessible', visitComment: '=Locked; "dog"' },
        { name: '0749', visitOutcome: 'notFound' },
        { name: '0750', visited: false },
      ]);
    });
  });

  it('does not replace a visit made here', async () => {
    recordVisit(services, mission.getPoint('0748').id, 'done');

    await mission.applyUpdate(await exportColleagueFile('points.csv'));

    expect(mission.getPoint('0748').visitOutcome).toBe('done');
  });

  it('adds no visit if the offer is declined', async () => {
    await mission.applyUpdate(await exportColleagueFile('points.csv'), { importsVisits: false });

    expect(mission.listPoints().filter(({ visited }) => visited)).toEqual([]);
  });

  it('changes nothing a second time', async () => {
    const bytes = await exportColleagueFile('points.csv');
    await mission.applyUpdate(bytes);
    const revision = readRevision(services.database);

    await mission.applyUpdate(bytes);

    expect(readRevision(services.database)).toBe(revision);
  });

  it('ignores a point of the same name in another town', async () => {
    const bytes = await exportColleagueFile('points.csv', 'en', [{ ...COLLEAGUE_POINTS[0], lat: 46 }]);

    expect((await mission.planUpdate(bytes)).offeredVisits).toEqual([]);
  });

  it('can also be the new list, without the columns of the export', async () => {
    await mission.applyUpdate(await exportColleagueFile('points.csv'), { updatesList: true });

    expect(
      mission.listPoints().map(({ name, visited, importedAttributes }) => [name, visited, importedAttributes]),
    ).toEqual([
      ['0747', true, { Mission: 'Lot 4' }],
      ['0748', true, {}],
      ['0749 renamed', true, {}],
      ['Extra', true, {}],
    ]);
  });
});

import { createPhotoAt } from '@test/support/archives';
import { createTestServices } from '@test/support/createTestServices';
import { renderReportPages } from '@test/support/pdf';
import { createSavedPhoto, insertMission } from '@test/support/records';
import { i18n } from '@/i18n/i18n';
import { missionPoints } from '@/services/database/schema';
import { deleteMission } from '@/services/missions/editMission';
import { writeSetting } from '@/services/settings/storedSettings';

let services;

beforeEach(async () => {
  services = await createTestServices();
  await i18n.changeLanguage('en');
});

const renderPages = (scope) => renderReportPages(services, scope);
const renderMission = ({ id }) => renderPages({ kind: 'mission', missionId: id });
const renderSelection = (...photos) => renderPages({ kind: 'selection', photoIds: photos.map(({ id }) => id) });
const joinText = (pages) => pages.flatMap(({ lines }) => lines).join(' ');

describe('summary', () => {
  it('counts the points by outcome', async () => {
    const points = [{ visited: true }, { visited: true }, { visited: true, visitOutcome: 'notFound' }, {}];

    const text = joinText(await renderMission(insertMission(services, { points }).mission));

    expect(text).toContain('Points visited: 3 of 4 2 Done 0 Inaccessible 1 Not found 1 To visit');
  });

  it.each([
    ['the progress', 'Points visited: 1 of 1 1 Done 0 Inaccessible 0 Not found 0 To visit'],
    ['the last table', 'Removed from the list'],
  ])('does not ask for a visit to a removed point in %s', async (_title, expected) => {
    const { mission } = insertMission(services, { points: [{ visited: true }, {}] });
    services.database.update(missionPoints).set({ isRemovedFromList: true }).run();

    expect(joinText(await renderMission(mission))).toContain(expected);
  });

  it('repeats the header of the last table on each of its pages', async () => {
    const pages = await renderMission(insertMission(services, { points: Array(80).fill({}) }).mission);

    expect(pages.map(({ lines }) => lines.includes('Coordinates'))).toEqual([false, true, true]);
  });

  it('lists every point once, in route order', async () => {
    const { mission, points } = insertMission(services, { points: Array(80).fill({}) });

    expect(joinText((await renderMission(mission)).slice(1)).match(/P-\d+/g)).toEqual(points.map(({ name }) => name));
  });

  it('numbers its A4 pages', async () => {
    const pages = await renderMission(insertMission(services, { points: Array(40).fill({}) }).mission);

    expect(pages.map(({ width, height, lines }) => [width, height, lines.at(-1)])).toEqual([
      [595.28, 841.89, 'Page 1 of 2'],
      [595.28, 841.89, 'Page 2 of 2'],
    ]);
  });

  it('lists only the points of a selection', async () => {
    const { points } = insertMission(services, { points: [{}, {}] });
    await createSavedPhoto(services, { pointId: points[0].id });

    const pages = await renderSelection(await createSavedPhoto(services, { pointId: points[1].id }));

    expect(pages.at(-1).text.match(/P-\d+/g)).toEqual(['P-002']);
  });

  it('lists only the points that were visited in a date range', async () => {
    const points = ['2027-01-05', '2027-01-06'].map((date) => ({
      visited: true,
      visitedAt: Date.parse(`${date}T12:00`),
    }));
    const missionId = insertMission(services, { points }).mission.id;

    const pages = await renderPages({
      kind: 'dateRange',
      missionId,
      range: { startDate: '2027-01-06', endDate: null },
    });

    expect(pages.at(-1).text.match(/P-\d+/g)).toEqual(['P-002']);
  });
});

describe('photo caption', () => {
  it('has the time, the position, the exported file name and the voice note', async () => {
    const pointId = insertMission(services).points[0].id;
    const fix = { lat: 45.5, lon: -3.25, accuracyM: 4, altitude: 100 };
    const photo = await createPhotoAt(services, '2027-01-07 14:32:05', { pointId, fix, hasVoiceNote: true });

    expect(joinText(await renderSelection(photo))).toContain(
      '2027-01-07 14:32:05 45.500000, -3.250000 · ±4 m · Alt. 100 m P-001_01_2027-01-07.jpg · Voice note 0:18',
    );
  });

  it('follows the current coordinate format and units', async () => {
    const photo = await createSavedPhoto(services, { fix: { lat: 45.5, lon: -3.25, accuracyM: 4, altitude: 100 } });
    writeSetting(services.database, 'coordFormat', 'dms');
    writeSetting(services.database, 'units', 'ft');

    expect(joinText(await renderSelection(photo))).toContain('45°30′00.0″N 3°15′00.0″W · ±4 m · Alt. 328 ft');
  });

  it('follows the current language', async () => {
    const photo = await createSavedPhoto(services, { hasVoiceNote: true });
    await i18n.changeLanguage('fr');

    expect(joinText(await renderSelection(photo))).toContain('Note vocale 0:18');
  });

  it('is in its own section without a point', async () => {
    const photo = await createSavedPhoto(services, { note: 'Fallen branch' });

    expect(joinText(await renderSelection(photo))).toMatch(/Photos without a point.*Fallen branch/);
  });

  it('names the point of a deleted mission', async () => {
    const { mission, points } = insertMission(services);
    const photo = await createSavedPhoto(services, { pointId: points[0].id });
    await deleteMission(services, mission.id);

    expect(joinText(await renderSelection(photo))).toContain('P-001 · Clermont nord');
  });

  it('prints ticks, arrows and signs within a note', async () => {
    const note = 'Box ✓ guy ✗ road → pole ← ⌀20 ⚠';

    expect(joinText(await renderSelection(await createSavedPhoto(services, { note }))).replaceAll(' ', '')).toContain(
      note.replaceAll(' ', ''),
    );
  });

  it('explains the symbol that replaces an emoji', async () => {
    const photo = await createSavedPhoto(services, { note: 'Dog 🐕' });

    expect(joinText(await renderSelection(photo))).toContain('Dog � � stands for a character');
  });
});

describe('note taller than a page', () => {
  const renderTallNote = async () => renderSelection(await createSavedPhoto(services, { note: 'x\n'.repeat(150) }));

  it('keeps every line above the footer', async () => {
    const runs = (await renderTallNote()).flatMap((page) => page.runs);

    expect(runs.filter(({ text, y }) => text === 'x' && y > 50)).toHaveLength(150);
  });

  it('starts on the page of its photo', async () => {
    expect((await renderTallNote()).find(({ jpegs }) => jpegs.length > 0).lines).toContain('x');
  });
});

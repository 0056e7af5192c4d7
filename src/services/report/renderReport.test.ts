import { createPhotoAt } from '@test/support/archives';
import { createTestServices } from '@test/support/createTestServices';
import { readPdfPages } from '@test/support/pdf';
import { captureDraftPhoto, createSavedPhoto, insertMission, insertTemplate } from '@test/support/records';
import { createTaskControl } from '@test/support/taskControls';
import { i18n } from '@/i18n/i18n';
import { saveDrafts } from '@/services/drafts/closeDraft';
import { deleteMission } from '@/services/missions/editMission';
import { writeSetting } from '@/services/settings/storedSettings';
import { readReportContent } from './readReportContent';
import { renderReport } from './renderReport';

let services;

beforeEach(async () => {
  services = await createTestServices();
  await i18n.changeLanguage('en');
});

const renderPages = async (source) =>
  readPdfPages(await renderReport(services, await readReportContent(services.database, source), createTaskControl()));
const renderMission = ({ id }) => renderPages({ kind: 'mission', missionId: id });
const renderSelection = (...photos) => renderPages({ kind: 'selection', photoIds: photos.map(({ id }) => id) });
const joinText = (pages) => pages.flatMap(({ lines }) => lines).join(' ');

describe('summary', () => {
  it('counts the points by outcome', async () => {
    const points = [{ visited: true }, { visited: true }, { visited: true, visitOutcome: 'notFound' }, {}];

    const text = joinText(await renderMission(insertMission(services, { points }).mission));

    expect(text).toContain('Points visited: 3 of 4 2 Done 0 Inaccessible 1 Not found 1 To visit');
  });

  it('repeats the table header on each page', async () => {
    const pages = await renderMission(insertMission(services, { points: Array(80).fill({}) }).mission);

    expect(pages.map(({ lines }) => lines.includes('Coordinates'))).toEqual([true, true, true]);
  });

  it('lists every point once, in route order', async () => {
    const { mission, points } = insertMission(services, { points: Array(80).fill({}) });

    expect(joinText(await renderMission(mission)).match(/P-\d+/g)).toEqual(points.map(({ name }) => name));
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

    const text = joinText(await renderSelection(await createSavedPhoto(services, { pointId: points[1].id })));

    expect(new Set(text.match(/P-\d+/g))).toEqual(new Set(['P-002']));
  });
});

describe('point section', () => {
  const createSeries = async (stepIndexes) => {
    const { mission, points } = insertMission(services);
    const template = insertTemplate(services, { photoSteps: ['Overview', 'Head'] });
    const target = { pointId: points[0].id, templateId: template.id };
    const notes = {};
    for (const [captureIndex, photoStepIndex] of stepIndexes.entries()) {
      const recordValues = { seriesId: 'series', createdAt: Date.now() + captureIndex * 1000 };
      const { id } = await captureDraftPhoto(services, { ...target, photoStepIndex, recordValues });
      notes[id] = '';
    }
    saveDrafts(services, { notes, templateInputs: { [template.fields[0].id]: 'PBO-77' } });
    return mission;
  };

  it('has the whole comment of a visit without photos', async () => {
    const visitComment = 'The gate is locked. '.repeat(20).trim();
    const points = [{ visited: true, visitOutcome: 'inaccessible', visitComment }];

    const text = joinText(await renderMission(insertMission(services, { points }).mission));

    expect(text).toContain('P-001 Outcome');
    expect(text).toContain(`Comment ${visitComment}`);
  });

  it('has the values of a series once', async () => {
    expect(joinText(await renderMission(await createSeries([0, 1]))).match(/Box ID PBO-77/g)).toHaveLength(1);
  });

  it('keeps a retaken photo in step order', async () => {
    const text = joinText(await renderMission(await createSeries([1, 0])));

    expect(text.match(/(Overview|Head)(?= ·)/g)).toEqual(['Overview', 'Head']);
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
    deleteMission(services, mission.id);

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

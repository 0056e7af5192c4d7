import { eq } from 'drizzle-orm';
import { listMissionPoints } from '@dev/sampleData/listMissionPoints';
import { renderStreetScene } from '@dev/sampleData/renderStreetScene';
import { createTestServices } from '@test/support/createTestServices';
import { createPickedFile } from '@test/support/files';
import { inspectImage } from '@test/support/images';
import { renderReportPages } from '@test/support/pdf';
import { createSavedPhoto, getSmallJpeg, insertMission, insertTemplate } from '@test/support/records';
import { captureDraftPhotos, surveyPoint } from '@test/support/surveys';
import { i18n } from '@/i18n/i18n';
import { missionPoints, photos, spans, templates } from '@/services/database/schema';
import { repeatMission } from '@/services/missions/repeatMission';
import { writeSurveyorProfile } from '@/services/settings/surveyorProfile';
import { encodeLogo } from '@/services/stamp/encodeLogo';
import { findJpegSegments } from '@/utils/jpegSegments';
import { startNewSurvey } from '@/services/capture/captureCommands';
import { reportProblem } from '@/services/surveys/closeDraft';

const TEMPLATE = {
  photoSteps: ['Overview', 'Head', 'Label', 'Base'],
  fields: [
    { label: 'Height', type: 'number', unit: 'm' },
    { label: 'State', type: 'choice', choices: ['Sound', 'Cracked'], defectAnswers: ['Cracked'] },
    ...['Material', 'Box ID', 'Owner', 'Guy', 'Earthing', 'Access'].map((label) => ({ label })),
  ],
};

let services;
let mission;
let pointIds;

beforeEach(async () => {
  services = await createTestServices();
  await i18n.changeLanguage('en');
  const points = [0, 1, 2].map((index) => ({
    lat: 46.5 + index * 0.0004,
    lon: 3,
    importedAttributes: { INSEE: '63041', Height: '8' },
  }));
  const templateId = insertTemplate(services, TEMPLATE).id;
  const inserted = insertMission(services, { templateId, crs: 'EPSG:2154', orderReference: 'CMD-42', points });
  mission = inserted.mission;
  pointIds = inserted.points.map(({ id }) => id);
});

const renderPages = (missionId = mission.id) => renderReportPages(services, { kind: 'mission', missionId });
const renderFirstSheet = async () => (await renderPages())[1];
const renderText = async () => (await renderPages()).map(({ text }) => text).join(' ');
const createRenderedPhoto = async (options = {}) =>
  services.renderQueue.ensureRendered((await createSavedPhoto(services, { pointId: pointIds[0], ...options })).id);
const updatePhoto = ({ id }, values) => services.database.update(photos).set(values).where(eq(photos.id, id)).run();
const insertComputedSpan = (surveyId, targetPointId, templateValues = {}) => {
  const values = { targetLabel: '', isLengthMeasured: false, isAzimuthMeasured: false, templateValues };
  services.database
    .insert(spans)
    .values({ ...values, id: targetPointId, surveyId, order: 0, targetPointId })
    .run();
};

describe('point sheet', () => {
  it('fits each pole with 4 photos, values, attributes and spans on its own page', async () => {
    const { surveyId } = await surveyPoint(services, pointIds[1], { State: 'Cracked' });
    insertComputedSpan(surveyId, pointIds[0]);
    insertComputedSpan(surveyId, pointIds[2]);
    await surveyPoint(services, pointIds[0]);

    expect((await renderPages()).map(({ bookmarkTitles, jpegs }) => [...bookmarkTitles, jpegs.length])).toEqual([
      ['Summary', 0],
      ['P-001', 4],
      ['P-002', 4],
      ['List of points', 0],
    ]);
  });

  it('fits a pole with 4 photos and 60 imported columns on one page', async () => {
    const importedAttributes = Object.fromEntries(Array.from({ length: 60 }, (_, index) => [`CODE_${index}`, '63041']));
    services.database.update(missionPoints).set({ importedAttributes }).run();
    await surveyPoint(services, pointIds[0]);

    expect((await renderFirstSheet()).jpegs).toHaveLength(4);
  });

  it.each([
    ['marks a defect', 'Height 8 m State ⚠ Cracked'],
    ['has the imported attributes', 'From the list INSEE 63041'],
    ['has the projected coordinates', 'Lambert-93 X 700000.0 Y 6600000.0'],
    ['has the order reference', 'Order CMD-42'],
    ['has a sketch with north, a scale and the neighbours', 'N 50 m P-001 P-002 P-003'],
  ])('%s', async (_title, expected) => {
    await surveyPoint(services, pointIds[0], { Height: '8', State: 'Cracked' }, 1);

    expect((await renderFirstSheet()).text).toContain(expected);
  });

  it('keeps the end of a long name in the sketch', async () => {
    const name = 'Shared pole, Acacia estate, E000757/63041';
    services.database.update(missionPoints).set({ name }).where(eq(missionPoints.id, pointIds[1])).run();
    await surveyPoint(services, pointIds[0], {}, 1);

    expect((await renderFirstSheet()).lines).toContain('Share…0757/63041');
  });

  it('gives the listed value of an answer that differs', async () => {
    await surveyPoint(services, pointIds[0], { Height: '9' }, 1);

    expect((await renderFirstSheet()).text).toContain('Height (list: 8) 9 m');
  });

  it('has the spans', async () => {
    insertComputedSpan((await surveyPoint(services, pointIds[0], {}, 1)).surveyId, pointIds[1]);

    expect((await renderFirstSheet()).text).toContain('Span to Length Azimuth P-002 44.5 m (calc.) 0°');
  });

  it('has a span that was recorded at its other end', async () => {
    await surveyPoint(services, pointIds[0], {}, 1);
    insertComputedSpan((await surveyPoint(services, pointIds[1], {}, 1)).surveyId, pointIds[0]);

    expect((await renderFirstSheet()).text).toContain('P-002 44.5 m (calc.) 0° T (calc.) Recorded at the other end');
  });

  it('has the values of a span', async () => {
    const spanFields = [{ id: 'cable', label: 'Cable', type: 'text', required: false, choices: [] }];
    services.database.update(templates).set({ spanFields }).run();
    insertComputedSpan((await surveyPoint(services, pointIds[0], {}, 1)).surveyId, pointIds[1], { cable: 'Fibre' });

    expect((await renderFirstSheet()).lines).toContain('Cable: Fibre');
  });

  it('has the photos in step order', async () => {
    await surveyPoint(services, pointIds[0]);

    expect((await renderFirstSheet()).lines.filter((line) => TEMPLATE.photoSteps.includes(line))).toEqual(
      TEMPLATE.photoSteps,
    );
  });

  it('has the whole comment of a visit without photos', async () => {
    const visitComment = 'The gate is locked. '.repeat(20).trim();
    ({ mission } = insertMission(services, {
      points: [{ visited: true, visitOutcome: 'inaccessible', visitComment }],
    }));

    expect((await renderFirstSheet()).text).toContain(`Comment ${visitComment}`);
  });

  it('shows an earlier survey as such, after the current one', async () => {
    await surveyPoint(services, pointIds[0], { State: 'Cracked' });
    startNewSurvey(services, { pointId: pointIds[0], templateId: null });
    await surveyPoint(services, pointIds[0], { State: 'Sound' });

    expect(await renderText()).toMatch(/State Sound .* Earlier survey · Pole survey .* State ⚠ Cracked/);
  });

  it('shows the proof of a problem as such', async () => {
    await captureDraftPhotos(services, pointIds[0], 1);
    reportProblem(services, { pointId: pointIds[0], outcome: 'inaccessible', comment: 'Locked gate' });

    expect((await renderFirstSheet()).text).toContain('Proof of a problem · Inaccessible');
  });

  it('says, like page 1, that the photos of an unfinished survey are left out', async () => {
    await captureDraftPhotos(services, pointIds[0], 2);

    const notice = '⚠ 2 photos of an unfinished survey are not in this report.';
    expect((await renderPages()).map(({ lines }) => lines.includes(notice))).toEqual([true, true, false]);
  });
});

describe('point sheet of a repeated mission', () => {
  let sheet;

  beforeEach(async () => {
    await surveyPoint(services, pointIds[0], { State: 'Cracked' }, 1);
    const missionId = await repeatMission(services, mission.id, 'After works');
    await surveyPoint(services, listMissionPoints(services.database, missionId)[0].id, { State: 'Sound' }, 1);
    [, sheet] = await renderPages(missionId);
  });

  it('pairs the answers', () => {
    expect(sheet.text).toContain('State ⚠ Cracked Sound');
  });

  it('puts the photos of a step side by side', () => {
    const [before, after] = sheet.runs.filter(({ text }) => text.endsWith('· Overview'));

    expect([before.text, after.text, after.y]).toEqual(['Before · Overview', 'After · Overview', before.y]);
  });
});

describe('point sheet image', () => {
  const createLargeImage = () => renderStreetScene(services.graphics.skia, { width: 450, height: 600 }, 1);

  it('is the stored thumbnail', async () => {
    const { thumbnailPath } = await createRenderedPhoto({ image: createLargeImage() });

    const [jpeg] = (await renderFirstSheet()).jpegs;

    expect(Buffer.compare(jpeg, await services.fileStorage.readFile(thumbnailPath))).toBe(0);
  });

  it('comes from the stamped JPEG if the thumbnail is too small to print', async () => {
    const { thumbnailPath } = await createRenderedPhoto({ image: createLargeImage() });
    services.fileStorage.files.set(thumbnailPath, getSmallJpeg(services));

    expect(inspectImage(services.graphics.skia, (await renderFirstSheet()).jpegs[0]).height).toBe(600);
  });

  it('has the ICC profile of its JPEG as its colour space', async () => {
    await createRenderedPhoto();

    const { jpegs, colorSpaces } = await renderFirstSheet();

    expect(colorSpaces[0].lookup(1).contents).toEqual(findJpegSegments(jpegs[0], 'iccProfile')[0].slice(18));
  });

  it('is flagged if its original is damaged', async () => {
    services.fileStorage.deleteFile((await createRenderedPhoto()).originalPath);

    const { lines, jpegs } = await renderFirstSheet();

    expect(lines).toContain('⚠ Original damaged or missing');
    expect(jpegs).toHaveLength(1);
  });

  it('is replaced by a notice if no file is left', async () => {
    services.fileStorage.deleteFile((await createSavedPhoto(services, { pointId: pointIds[0] })).originalPath);

    expect((await renderFirstSheet()).text).toContain('No image Overview ⚠ Original damaged or missing');
  });

  it('is the thumbnail of a freed photo', async () => {
    const photo = await createRenderedPhoto();
    [photo.originalPath, photo.stampedPath].forEach((path) => services.fileStorage.deleteFile(path));
    updatePhoto(photo, { originalState: 'freed' });

    const { lines, jpegs } = await renderFirstSheet();

    expect(lines).toContain('⚠ Original moved to a backup');
    expect(jpegs).toHaveLength(1);
  });
});

describe('page 1', () => {
  it('has the logo, the company, the order and the surveyor', async () => {
    const logoUri = await encodeLogo(services.graphics, createPickedFile('logo.jpg', getSmallJpeg(services)));
    writeSurveyorProfile(services, { surveyorName: 'Léa Roux', companyName: 'Fibre 63', logoUri });
    await surveyPoint(services, pointIds[0], {}, 1);

    const [{ text, jpegs }] = await renderPages();

    expect(text).toContain('Company Fibre 63 Order CMD-42 Surveyor Léa Roux');
    expect(jpegs).toHaveLength(1);
  });

  it('links each defect to its point sheet', async () => {
    await surveyPoint(services, pointIds[0], { State: 'Sound' }, 1);
    await surveyPoint(services, pointIds[1], { State: 'Cracked' }, 1);

    const [{ text, lines, linkedPageIndexes }] = await renderPages();

    expect(text).toContain('Defects · 1 point State: Cracked (1) Point Defects Page P-002 State: Cracked');
    expect([lines.at(-3), linkedPageIndexes.at(-1)]).toEqual(['3', 2]);
  });
});

import { expect, test, type Page } from '@playwright/test';
import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';
import {
  chooseRouteCsv,
  downloadSharedFile,
  getTextField,
  openPreview,
  openTab,
  pressButton,
  setSimulatorFields,
} from './support/preview';

const ROUTE_CSV =
  'Nom;Latitude;Longitude\r\nE000757/63041;45,7770;3,0870\r\n0747699;45,7775;3,0870\r\nTête de ligne;45,7780;3,0870\r\n';
const PHOTO_STEPS = ['Overview', 'Head', 'Label', 'Base'];

const requestedUrls: string[] = [];
let archive: Record<string, Uint8Array>;

const prepareMission = async (page: Page) => {
  await openTab(page, 'Missions');
  await pressButton(page, 'New mission');
  await chooseRouteCsv(page, 'North sector.csv', Buffer.from(ROUTE_CSV, 'latin1'));
  await pressButton(page, 'Template');
  await page.getByRole('radio', { name: 'Pole survey' }).click();
  await pressButton(page, 'Import');
  await pressButton(page, 'Open mission');
  await pressButton(page, 'Shoot here');
};

const surveySelectedPoint = async (page: Page, material: string) => {
  for (const photoStep of PHOTO_STEPS) {
    await expect(page.getByRole('radio', { name: photoStep })).toBeChecked();
    await pressButton(page, 'Take photo');
  }
  for (const option of [material, 'Worn']) await page.getByRole('radio', { name: option }).click();
  await pressButton(page, 'Done, next');
};

const reportInaccessiblePoint = async (page: Page) => {
  await pressButton(page, 'Report a problem');
  await getTextField(page, 'Comment').fill('Locked gate');
  await pressButton(page, 'Inaccessible');
};

const readTable = (fileName: string) =>
  Papa.parse(strFromU8(archive[fileName]), { header: true, skipEmptyLines: true }).data;

test.beforeAll(async ({ browser }) => {
  const context = await browser.newContext();
  context.on('request', (request) => requestedUrls.push(request.url()));
  const page = await context.newPage();
  page.on('websocket', (socket) => requestedUrls.push(socket.url()));

  await openPreview(page, 'none');
  await setSimulatorFields(page, { Latitude: 45.777, Longitude: 3.087 });
  await prepareMission(page);
  await surveySelectedPoint(page, 'Wood');
  await setSimulatorFields(page, { Latitude: 45.7775 });
  await reportInaccessiblePoint(page);
  await setSimulatorFields(page, { Latitude: 45.778 });
  await surveySelectedPoint(page, 'Metal');
  for (const tabName of ['Library', 'Map', 'Missions']) await openTab(page, tabName);
  await pressButton(page, 'Export mission');
  archive = unzipSync((await downloadSharedFile(page, 'Share ZIP')).bytes);
  await context.close();
});

test('names each photo after its point and step', () => {
  const photoNames = Object.keys(archive)
    .filter((path) => path.startsWith('photos/'))
    .map((path) => path.replace(/_[\d-]+\.jpg$/, ''));

  expect(photoNames).toEqual(
    ['E000757-63041', 'Tete-de-ligne'].flatMap((pointName) =>
      PHOTO_STEPS.map((photoStep, index) => `photos/${pointName}_0${index + 1}_${photoStep}`),
    ),
  );
});

test('lists each photo with its step and the values of its survey', () => {
  expect(readTable('photos.csv')).toMatchObject([
    ...PHOTO_STEPS.map((Step) => ({ Point: 'E000757/63041', Step, Material: 'Wood' })),
    ...PHOTO_STEPS.map((Step) => ({ Point: 'Tête de ligne', Step, Material: 'Metal' })),
  ]);
});

test('lists each point with its outcome', () => {
  expect(readTable('points.csv')).toMatchObject([
    { 'Visit outcome': 'Done', Photos: '4' },
    { 'Visit outcome': 'Inaccessible', 'Visit comment': 'Locked gate', Photos: '0' },
    { 'Visit outcome': 'Done', Photos: '4' },
  ]);
});

test('sends requests only to the dev server', ({ baseURL }) => {
  const hosts = new Set(requestedUrls.map((url) => new URL(new URL(url).origin).host));

  expect([...hosts]).toEqual([new URL(baseURL).host]);
});

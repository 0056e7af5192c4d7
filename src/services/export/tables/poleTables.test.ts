import { exportEntries, exportRecords } from '@test/support/archives';
import { createTestServices } from '@test/support/createTestServices';
import { createSavedPhoto, insertMission, insertTemplate } from '@test/support/records';
import { parseRouteContent } from '@test/support/routeFiles';
import { buildFormValues } from '@test/support/surveys';
import { i18n } from '@/i18n/i18n';
import { writeSetting } from '@/services/settings/storedSettings';
import { saveSurvey } from '@/services/surveys/closeDraft';
import { updateSurveyDraft } from '@/services/surveys/editDraft';
import { openSurveyForm } from '@/services/surveys/openDraft';

const FIELDS = [
  { id: 'material', label: 'Material', type: 'choice', choices: ['Wood', 'Metal'] },
  {
    id: 'damage',
    label: 'Damage',
    type: 'choice',
    choices: ['Split', 'Tag', 'Rot'],
    allowsMultiple: true,
    defectAnswers: ['Split', 'Rot'],
  },
  { id: 'pruning', label: 'Pruning needed', type: 'bool', defectAnswers: [true] },
];
const LISTED_POSITION = { lat: 46.5, lon: 3 };
const MEASURED_POSITION = { lat: 46.5001, lon: 3, mercatorX: 0, mercatorY: 0, accuracyM: 2.5, fixCount: 20 };
const SPAN = {
  id: 'span',
  targetPointId: null,
  targetLabel: '',
  lengthM: null,
  isLengthMeasured: false,
  azimuthDeg: null,
  azimuthRef: null,
  isAzimuthMeasured: false,
  templateValues: {},
};

let services;
let points;
let surveyId;

beforeEach(async () => {
  services = await createTestServices();
  writeSetting(services.database, 'surveyorName', 'Léa');
  writeSetting(services.database, 'companyName', 'Fibre 63');
  ({ points } = insertMission(services, {
    templateId: insertTemplate(services, { fields: FIELDS }).id,
    orderReference: 'F-12',
    crs: 'EPSG:2154',
    points: [
      { ...LISTED_POSITION, importedAttributes: { Material: 'Wood' } },
      { lat: 46.501, lon: 3 },
    ],
  }));
  ({ surveyId } = await createSavedPhoto(services, { pointId: points[0].id, templateInputs: { material: 'Wood' } }));
});

afterEach(() => i18n.changeLanguage('en'));

const editSurvey = (draftValues, inputsByLabel = {}) => {
  openSurveyForm(services, surveyId);
  updateSurveyDraft(services, surveyId, { spans: [], ...draftValues });
  saveSurvey(services, surveyId, buildFormValues(services, surveyId, inputsByLabel));
};

const exportFirstRecord = async (path, request?) => (await exportRecords(services, path, request))[0];

const exportFirstGeometry = async (path) => JSON.parse((await exportEntries(services))[path]).features[0].geometry;

it.each(['points.csv', 'surveys.csv', 'photos.csv'])(
  'names the surveyor, the company and the order in %s',
  async (path) => {
    expect(await exportFirstRecord(path)).toMatchObject({ Surveyor: 'Léa', Company: 'Fibre 63', Order: 'F-12' });
  },
);

it('lists only the answers that are defects under Defects', async () => {
  editSurvey({}, { Damage: ['Split', 'Tag'], 'Pruning needed': true });

  expect(await exportFirstRecord('points.csv')).toMatchObject({
    Damage: 'Split | Tag',
    Defects: 'Damage: Split | Pruning needed',
  });
});

it.each([
  ['Wood', ''],
  ['Metal', 'Material'],
])('compares the answer %s with the listed one', async (Material, expectedFields) => {
  editSurvey({}, { Material });

  expect(await exportFirstRecord('points.csv')).toMatchObject({
    Material,
    'Material (imported)': 'Wood',
    'Differs from the list': expectedFields,
  });
});

describe('a measured position', () => {
  beforeEach(() => editSurvey({ measuredPosition: MEASURED_POSITION }));

  it('is exported beside the listed one, with its offset and its accuracy', async () => {
    expect(await exportFirstRecord('points.csv')).toMatchObject({
      Latitude: '46.5',
      Y: '6600000',
      'Measured latitude': '46.5001',
      'Measured Y': '6600011.11',
      'Measured accuracy (m)': '2.5',
      'Offset (m)': '11.12',
    });
  });

  it('is the geometry of its point', async () => {
    expect((await exportFirstGeometry('points.geojson')).coordinates).toEqual([3, 46.5001]);
  });

  it.each(['en', 'fr'])('does not change the position that points.csv imports back with, in %s', async (language) => {
    await i18n.changeLanguage(language);

    const result = await parseRouteContent((await exportEntries(services))['points.csv']);

    expect(result.points[0]).toMatchObject({ name: 'P-001', ...LISTED_POSITION });
  });
});

describe('a span', () => {
  it('has its computed length and azimuth, from true north', async () => {
    editSurvey({ spans: [{ ...SPAN, targetPointId: points[1].id }] });

    expect(await exportFirstRecord('spans.csv')).toMatchObject({
      From: 'P-001',
      To: 'P-002',
      'Length (m)': '111.2',
      'Length source': 'Computed',
      'Azimuth (°)': '0',
      'Azimuth source': 'Computed',
      'Azimuth reference': 'true north',
    });
  });

  it('has its label and its measured values if it ends outside the list', async () => {
    const measuredValues = {
      lengthM: 14,
      isLengthMeasured: true,
      azimuthDeg: 92,
      azimuthRef: 'magnetic',
      isAzimuthMeasured: true,
    };
    editSurvey({ spans: [{ ...SPAN, ...measuredValues, targetLabel: 'Façade' }] });

    expect(await exportFirstRecord('spans.csv')).toMatchObject({
      To: 'Façade',
      'Length (m)': '14',
      'Length source': 'Measured',
      'Azimuth source': 'Measured',
      'Azimuth reference': 'magnetic north',
    });
  });

  it('ends at a position that is rounded to the centimetre', async () => {
    editSurvey({ spans: [{ ...SPAN, targetLabel: 'Façade', lengthM: 14, azimuthDeg: 92, azimuthRef: 'true' }] });

    expect(await exportFirstRecord('spans.csv')).toMatchObject({
      'To latitude': '46.4999956',
      'To longitude': '3.0001828',
    });
  });

  it('is a line in spans.geojson', async () => {
    editSurvey({ spans: [{ ...SPAN, targetPointId: points[1].id }] });

    expect(await exportFirstGeometry('spans.geojson')).toEqual({
      type: 'LineString',
      coordinates: [
        [3, 46.5],
        [3, 46.501],
      ],
    });
  });

  it('ends at a point of a mission that is not exported', async () => {
    const [target] = insertMission(services, { points: [{ name: 'B-1', lat: 46.499, lon: 3 }] }).points;
    editSurvey({ spans: [{ ...SPAN, targetPointId: target.id }] });
    const scope = { kind: 'mission', missionId: points[0].missionId };

    expect(await exportFirstRecord('spans.csv', { scope })).toMatchObject({ To: 'B-1', 'To latitude': '46.499' });
  });
});

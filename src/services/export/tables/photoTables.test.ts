import { createHash } from 'node:crypto';
import { kml } from '@tmcw/togeojson';
import { DOMParser } from '@xmldom/xmldom';
import { lightFormat } from 'date-fns/lightFormat';
import { SaxesParser } from 'saxes';
import { createPhotoAt, exportEntries, parseCsvRecords } from '@test/support/archives';
import { createTestServices } from '@test/support/createTestServices';
import { insertMission, insertTemplate } from '@test/support/records';
import { i18n } from '@/i18n/i18n';
import { renameMission } from '@/services/missions/editMission';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

afterEach(() => i18n.changeLanguage('en'));

const createPhoto = (options) => createPhotoAt(services, '2027-01-07 14:32:05', options);

const exportText = async (path) => (await exportEntries(services))[path].toString();

const exportRecords = async (path, delimiter) => parseCsvRecords(await exportText(path), delimiter);

const exportPlacemarks = async () =>
  kml(new DOMParser().parseFromString(await exportText('photos.kml'), 'text/xml')).features;

describe('photos.csv', () => {
  it('has the capture values, the job and the template values', async () => {
    const pointId = insertMission(services, { points: [{ lat: 47.2001, lon: -1.55 }] }).points[0].id;
    const fields = [
      { id: 'height', label: 'Height', type: 'number' },
      { id: 'guyed', label: 'Guyed', type: 'bool' },
    ];
    const photo = await createPhoto({
      pointId,
      templateId: insertTemplate(services, { fields, photoSteps: ['Head'] }).id,
      templateInputs: { height: '7,5', guyed: false },
      fix: { lat: 47.2, lon: -1.55, altitude: 12.3456, accuracyM: 4.2 },
      azimuth: { azimuthDeg: 247, azimuthRef: 'true' },
      note: 'Slack "guy", road side\n[REF:A-1] [REF:B-2]',
      hasVoiceNote: true,
    });

    expect(await exportRecords('photos.csv')).toEqual([
      {
        File: 'photos/P-001_01_Head_2027-01-07.jpg',
        Date: '2027-01-07',
        Time: '14:32:05',
        Mission: 'Clermont nord',
        Point: 'P-001',
        Step: 'Head',
        Note: photo.note,
        'Scan references': 'A-1 | B-2',
        Latitude: '47.2',
        Longitude: '-1.55',
        'Altitude (m)': '12.35',
        'Accuracy (m)': '4.2',
        'Accuracy class': 'Good',
        'Age of fix (ms)': '200',
        'External GPS': 'No',
        'Azimuth (°)': '247',
        'Azimuth reference': 'true north',
        'Distance from point (m)': '11.12',
        Annotated: 'No',
        'Voice note': 'notes/P-001_01_Head_2027-01-07.m4a',
        'Voice note length (s)': '18',
        Original: '',
        'Taken (ISO 8601)': '2027-01-07T14:32:05+01:00',
        'Photo ID': photo.id,
        Template: 'Pole survey',
        Height: '7.5',
        Guyed: 'No',
        Surveyor: '',
        Company: '',
        Order: '',
        'Last edited': lightFormat(photo.editedAt, 'yyyy-MM-dd HH:mm:ss'),
        'SHA-256 of the original': createHash('sha256')
          .update(services.fileStorage.files.get(photo.originalPath))
          .digest('hex'),
        'Survey ID': photo.surveyId,
      },
    ]);
  });

  it('uses a byte order mark, semicolons and decimal commas in French', async () => {
    await i18n.changeLanguage('fr');
    await createPhoto({ fix: { lat: 47.2, lon: -1.55 }, note: 'Tête' });

    expect(await exportText('photos.csv')).toMatch(/^\ufeffFichier;Date;.*\r\n.*;Tête;;47,2;-1,55;.*\r\n$/);
  });

  it('keeps a formula and a 13-digit reference as quoted text', async () => {
    await createPhoto({ note: '=1+1 [REF:3017620422003]' });

    expect(await exportText('photos.csv')).toContain(',"\t=1+1 [REF:3017620422003]","\t3017620422003",');
  });

  it('escapes a field label that is a formula', async () => {
    await createPhoto({ templateId: insertTemplate(services, { fields: [{ label: '+/- height' }] }).id });

    expect(await exportText('photos.csv')).toContain(',"\t+/- height",');
  });

  it('gives fields with the same label separate columns', async () => {
    for (const name of ['Pole', 'Chamber']) {
      const templateId = insertTemplate(services, { name, fields: [{ id: 'remark', label: 'State' }] }).id;
      await createPhoto({ templateId, templateInputs: { remark: name } });
    }

    expect(await exportRecords('photos.csv')).toContainEqual(
      expect.objectContaining({ 'State (Pole)': 'Pole', 'State (Chamber)': '' }),
    );
  });

  it('keeps a built-in column when a field has its label', async () => {
    const templateId = insertTemplate(services, { fields: [{ id: 'remark', label: 'note' }] }).id;
    await createPhoto({ templateId, templateInputs: { remark: 'Field' }, note: 'Free text' });

    expect(await exportRecords('photos.csv')).toMatchObject([{ Note: 'Free text', 'note (Pole survey)': 'Field' }]);
  });

  it('has the current name of a renamed mission', async () => {
    const { mission, points } = insertMission(services);
    await createPhoto({ pointId: points[0].id });
    renameMission(services, mission.id, 'Lot 3');

    expect(await exportRecords('photos.csv')).toMatchObject([{ Mission: 'Lot 3' }]);
  });

  it('adds X and Y in the projected system of the mission', async () => {
    const pointId = insertMission(services, { crs: 'EPSG:2154' }).points[0].id;
    await createPhoto({ pointId, fix: { lat: 46.5, lon: 3 } });

    expect(await exportRecords('photos.csv')).toMatchObject([{ X: '700000', Y: '6600000', Projection: 'EPSG:2154' }]);
  });
});

describe('photos.geojson', () => {
  const exportFeature = async () => JSON.parse(await exportText('photos.geojson')).features[0];

  it('has the columns of photos.csv', async () => {
    await createPhoto({ templateId: insertTemplate(services).id });

    const [record] = await exportRecords('photos.csv');

    expect(Object.keys((await exportFeature()).properties)).toEqual(Object.keys(record));
  });

  it('has typed, unescaped values and the longitude first', async () => {
    await createPhoto({ fix: { lat: 47.2, lon: -1.55 }, note: '=1+1' });

    expect(await exportFeature()).toMatchObject({
      geometry: { type: 'Point', coordinates: [-1.55, 47.2] },
      properties: { Note: '=1+1', Longitude: -1.55, Annotated: false },
    });
  });

  it('gives a photo without a fix no geometry', async () => {
    await createPhoto({ fix: null });

    expect(await exportFeature()).toMatchObject({ geometry: null, properties: { Latitude: null } });
  });
});

describe('photos.kml', () => {
  it('has a placemark at the position of the photo', async () => {
    await createPhoto({ fix: { lat: 47.2, lon: -1.55 } });

    expect(await exportPlacemarks()).toMatchObject([{ geometry: { coordinates: [-1.55, 47.2] } }]);
  });

  it('links the image from the placemark', async () => {
    await createPhoto();

    const [{ properties }] = await exportPlacemarks();

    expect(properties.description.value).toContain('<img src="photos/photo_143205_2027-01-07.jpg"');
  });

  it('has ASCII data names and decimal points in French', async () => {
    await i18n.changeLanguage('fr');
    await createPhoto({ fix: { accuracyM: 4.2 } });

    expect(await exportPlacemarks()).toMatchObject([{ properties: { Precision_m: '4.2' } }]);
  });

  it('renames a field that has the name of a placemark element', async () => {
    const templateId = insertTemplate(services, { fields: [{ id: 'remark', label: 'Description' }] }).id;
    await createPhoto({ templateId, templateInputs: { remark: 'Split' } });

    expect(await exportPlacemarks()).toMatchObject([{ properties: { 'Description-2': 'Split' } }]);
  });

  it('keeps markup in a note as text', async () => {
    await createPhoto({ note: '<b>R&D</b> ]]> 🚧' });

    const [{ properties }] = await exportPlacemarks();

    expect(properties.Note).toBe('<b>R&D</b> ]]> 🚧');
    expect(properties.description.value).toContain('&lt;b&gt;R&amp;D&lt;/b&gt; ]]&gt; 🚧');
  });

  it('stays well-formed with a control character in a note', async () => {
    await createPhoto({ note: 'Pasted\u000btext' });

    const text = await exportText('photos.kml');

    expect(() => new SaxesParser().write(text).close()).not.toThrow();
  });
});

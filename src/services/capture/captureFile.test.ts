import { readFileSync } from 'node:fs';
import { buildTestRecord } from '@test/support/records';
import { createSurveyJob } from '@test/support/surveys';
import { parseCaptureFile, serializeCaptureRecord } from './captureFile';

const VERSION_1_DIRECTORY = 'test/fixtures/formats/backup-v1-surveys/Jalon-backup-bd856c56/photos';
const VERSION_1_SERIES = ['1822d598-2127-486b-9561-fd4f6b75bb41', 'a92f5701-2ef2-4404-b97d-a5782b7501c0'];

const readVersion1Record = (photoId) =>
  parseCaptureFile(readFileSync(`${VERSION_1_DIRECTORY}/${photoId.slice(0, 2)}/${photoId}/capture.json`));

it('reads back the record that it wrote', async () => {
  const { services, pointIds } = await createSurveyJob();
  const record = buildTestRecord(services, { pointId: pointIds[0] });

  expect(parseCaptureFile(new TextEncoder().encode(serializeCaptureRecord(record)))).toEqual(record);
});

describe('a capture.json of version 1', () => {
  it('gives the point, the step and the template', () => {
    expect(readVersion1Record(VERSION_1_SERIES[1])).toMatchObject({
      pointName: 'P-001',
      photoStep: 'Head',
      template: { name: 'Pole survey', photoSteps: ['Overview', 'Head', 'Label', 'Base'] },
    });
  });

  it('gives the photos of a series one survey', () => {
    const [overview, head] = VERSION_1_SERIES.map(readVersion1Record);

    expect(head.surveyId).toBe(overview.surveyId);
  });
});

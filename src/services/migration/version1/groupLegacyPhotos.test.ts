import { buildTemplateVersion } from '@/services/templates/templateVersions';
import { groupLegacyPhotos } from './groupLegacyPhotos';

const buildVersion = (name, labels) =>
  buildTemplateVersion('chamber', {
    name,
    photoSteps: [],
    fields: labels.map((label) => ({ id: label, label, type: 'number', choices: [] })),
  });

const ORIGINAL = buildVersion('Chamber', ['Width', 'Depth']);
const RENAMED = buildVersion('Manhole', ['Width', 'Depth']);
const WITHOUT_DEPTH = buildVersion('Chamber', ['Width']);

const listGroupValues = (photos) =>
  groupLegacyPhotos(photos.map((photo, createdAt) => ({ status: 'active', draft: null, createdAt, ...photo }))).map(
    ({ values }) => values,
  );

describe('version 1 migration of photos of two template versions', () => {
  it.each([
    ['was renamed', RENAMED],
    ['lost a field', WITHOUT_DEPTH],
  ])('gives one survey if the template %s between them', (_change, template) => {
    const photos = [
      { template: ORIGINAL, values: { Depth: 8 } },
      { template, values: { Width: 2 } },
    ];

    expect(listGroupValues(photos)).toEqual([{ Depth: 8, Width: 2 }]);
  });

  it('keeps the version that has the field of an unsaved value', () => {
    const draft = { isNewPhoto: false, templateInputs: { Width: '', Depth: '8' } };
    const photos = [
      { status: 'active', template: ORIGINAL, values: {}, draft },
      { status: 'active', template: WITHOUT_DEPTH, values: {}, draft: null },
    ];

    expect(groupLegacyPhotos(photos).map(({ template }) => template)).toEqual([ORIGINAL]);
  });
});

import fc from 'fast-check';
import { buildTemplateVersion } from '@/services/templates/templateVersions';
import { groupLegacyPhotos } from './groupLegacyPhotos';

const buildVersion = (templateId, labelsById) =>
  buildTemplateVersion(templateId, {
    name: templateId,
    photoSteps: [],
    fields: Object.entries(labelsById).map(([id, label]) => ({ id, label, type: 'number', choices: [] })),
  });

// An original, a relabelled version, one with new field ids, and another template.
const TEMPLATES = [
  null,
  buildVersion('Chamber', { a: 'Width', b: 'Depth (m)' }),
  buildVersion('Chamber', { a: 'Width', b: 'Depth (cm)' }),
  buildVersion('Chamber', { c: 'Width', d: 'Depth (m)' }),
  buildVersion('Pole', { e: 'Width', f: 'Height' }),
];

const valueArbitrary = fc.constantFrom(undefined, 1, 2);

const photosArbitrary = fc
  .array(
    fc.record({
      template: fc.constantFrom(...TEMPLATES),
      fieldValues: fc.tuple(valueArbitrary, valueArbitrary),
      status: fc.constantFrom('active', 'trashed'),
      seriesId: fc.constantFrom(null, 'first', 'second'),
    }),
  )
  .map((photos) =>
    photos.map(({ fieldValues, ...photo }, index) => {
      const entries = (photo.template?.fields ?? []).map(({ id }, fieldIndex) => [id, fieldValues[fieldIndex]]);
      const values = Object.fromEntries(entries.filter(([, value]) => value !== undefined));
      return { ...photo, values, id: String(index), createdAt: index, draft: null };
    }),
  );

const getValuesByColumn = ({ template, values }) =>
  Object.fromEntries(
    (template?.fields ?? [])
      .filter(({ id }) => id in values)
      .map(({ id, label }) => [`${template.name}/${label}`, values[id]]),
  );

const listSavedValues = (photos) =>
  groupLegacyPhotos(photos)
    .filter(({ state }) => state === 'saved')
    .map(getValuesByColumn);

it('puts each photo in exactly one group', () => {
  fc.assert(
    fc.property(photosArbitrary, (photos) => {
      const groupedPhotos = groupLegacyPhotos(photos).flatMap((group) => group.photos);

      expect(groupedPhotos.sort((first, second) => first.createdAt - second.createdAt)).toEqual(photos);
    }),
  );
});

it('keeps each value of a photo in its column', () => {
  fc.assert(
    fc.property(photosArbitrary, (photos) => {
      for (const group of groupLegacyPhotos(photos)) {
        group.photos.forEach((photo) => expect(getValuesByColumn(group)).toMatchObject(getValuesByColumn(photo)));
      }
    }),
  );
});

it('gives the same saved values with and without the trashed photos', () => {
  fc.assert(
    fc.property(photosArbitrary, (photos) => {
      expect(listSavedValues(photos)).toEqual(listSavedValues(photos.filter(({ status }) => status === 'active')));
    }),
  );
});

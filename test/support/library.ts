import { v4 as createUuid } from 'uuid';
import { insertPhotosWithSurveys } from '@dev/sampleData/insertPhotosWithSurveys';
import { EMPTY_FILTERS } from '@/services/library/libraryFilters';
import { buildPhotoRow } from '@/services/photos/buildPhotoRow';
import { buildSearchText } from '@/services/photos/buildSearchText';
import { buildValueColumns } from '@/services/surveys/surveyRows';
import { buildTemplateVersion } from '@/services/templates/templateVersions';
import { buildTestRecord } from './records';

export const buildCriteria = ({ grouping = 'day', ...filters } = {}) => ({
  grouping,
  filters: { ...EMPTY_FILTERS, ...filters },
});

/**
 * Inserts a row, without files, for each of `overrides`, which can include the `template` and the `templateValues` of
 * its survey. By default each is one second older than the previous.
 */
export const insertPhotoRows = (services, overrides) => {
  const rows = overrides.map(({ template = undefined, templateValues = {}, ...values }, index) => {
    const version = template && buildTemplateVersion(template.id, template);
    const valueColumns = buildValueColumns(template?.fields ?? [], templateValues);
    const survey = { id: createUuid(), templateId: template?.id ?? null, ...valueColumns };
    const recordValues = { createdAt: Date.UTC(2026, 5, 15, 12) - index * 1000, utcOffsetMinutes: 0, ...values };
    const row = { ...buildPhotoRow(buildTestRecord(services, { recordValues }), survey), ...values };
    const searchText = buildSearchText(row, survey);
    return { ...row, searchText, renderedRevision: row.stampRevision, template: version, templateValues };
  });
  insertPhotosWithSurveys(services.database, rows);
  return rows;
};

export const listIds = (rows) => rows.map(({ id }) => id);

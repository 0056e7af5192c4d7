import { sql } from 'drizzle-orm';
import { buildBulkInsert } from '@/services/database/jsonRows';
import { isSameLabel } from '@/services/templates/templateRules';
import { buildTemplateVersion } from '@/services/templates/templateVersions';
import type { Database } from '@/types/storage.types';
import type { TemplateDefinition, TemplateVersion } from '@/types/template.types';

interface SnapshotRow {
  rowid: number;
  templateId: string;
  templateSnapshot: string;
}

/**
 * Stores one version for each distinct snapshot, and returns the versions by their rowid in the new table
 * `v1_snapshots`. A deleted template takes the id of the template that has its name, as `createTemplate` now arranges.
 */
export const copyTemplateVersions = (database: Database): Map<number, TemplateVersion> => {
  database.run(sql`
    create table v1_snapshots as
    select distinct templateId, templateSnapshot from v1_photos where templateId not null and templateSnapshot not null`);
  database.run(sql`create index v1_snapshotsByContent on v1_snapshots (templateId, templateSnapshot)`);

  const knownTemplates = database.all<{ id: string; name: string }>(sql`select id, name from v1_templates`);
  const versionsByRowid = new Map<number, TemplateVersion>();
  for (const row of database.all<SnapshotRow>(sql`select rowid, * from v1_snapshots order by templateId`)) {
    const definition = JSON.parse(row.templateSnapshot) as TemplateDefinition;
    const template = knownTemplates.find(({ id }) => id === row.templateId) ??
      knownTemplates.find(({ name }) => isSameLabel(name, definition.name)) ?? { id: row.templateId };
    knownTemplates.push({ id: template.id, name: definition.name });
    versionsByRowid.set(row.rowid, buildTemplateVersion(template.id, definition));
  }
  const versionsById = new Map([...versionsByRowid.values()].map((version) => [version.id, version]));
  database.run(buildBulkInsert('templateVersions', [...versionsById.values()]));
  return versionsByRowid;
};

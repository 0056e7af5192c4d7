import { sql } from 'drizzle-orm';
import { buildBulkInsert } from '@/services/database/jsonRows';
import { isSameLabel } from '@/services/templates/templateRules';
import { buildTemplateVersion } from '@/services/templates/templateVersions';
import type { Database } from '@/types/storage.types';
import type { TemplateDefinition, TemplateVersion } from '@/types/template.types';
import { groupByKey } from '@/utils/groupByKey';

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
  const snapshots = database
    .all<SnapshotRow>(sql`select rowid, * from v1_snapshots order by templateId`)
    .map((row) => ({ ...row, definition: JSON.parse(row.templateSnapshot) as TemplateDefinition }));
  const versionsByRowid = new Map<number, TemplateVersion>();

  // A renamed template has several names, and all its snapshots take the same id.
  for (const [templateId, templateSnapshots] of groupByKey(snapshots, (row) => row.templateId)) {
    const names = templateSnapshots.map(({ definition }) => definition.name);
    const { id } = knownTemplates.find((template) => template.id === templateId) ??
      knownTemplates.find((template) => names.some((name) => isSameLabel(name, template.name))) ?? { id: templateId };
    for (const { rowid, definition } of templateSnapshots) {
      knownTemplates.push({ id, name: definition.name });
      versionsByRowid.set(rowid, buildTemplateVersion(id, definition));
    }
  }

  const versionsById = new Map([...versionsByRowid.values()].map((version) => [version.id, version]));
  database.run(buildBulkInsert('templateVersions', [...versionsById.values()]));
  return versionsByRowid;
};

import { buildTemplateVersion } from '@/services/templates/templateVersions';
import type { CaptureRecord } from '@/types/photo.types';
import type { TemplateDefinition } from '@/types/template.types';

const FORMAT_VERSION = 2;

/** Version 1 has no `formatVersion`. */
interface CaptureFileV1 extends Omit<CaptureRecord, 'surveyId' | 'template'> {
  templateId: string | null;
  templateSnapshot: TemplateDefinition | null;
  seriesId: string | null;
}

type CaptureFile = CaptureRecord & { formatVersion: number };

const upgradeVersion1 = ({ templateId, templateSnapshot, seriesId, ...record }: CaptureFileV1): CaptureRecord => ({
  ...record,
  surveyId: seriesId ?? record.id,
  template:
    templateId === null || templateSnapshot === null ? null : buildTemplateVersion(templateId, templateSnapshot),
});

/** Returns the content of `capture.json`. */
export const serializeCaptureRecord = (record: CaptureRecord): string =>
  JSON.stringify({ formatVersion: FORMAT_VERSION, ...record });

export const parseCaptureFile = (bytes: Uint8Array): CaptureRecord => {
  const content = JSON.parse(new TextDecoder().decode(bytes)) as CaptureFile | CaptureFileV1;
  if (!('formatVersion' in content)) return upgradeVersion1(content);
  const { formatVersion, ...record } = content;
  return record;
};

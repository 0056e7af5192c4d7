import { formatTemplateValue } from '@/i18n/localizedFormats';
import { formatCaptureDateTime } from '@/utils/captureTime';
import { padTwoDigits } from '@/utils/numbers';
import { extractScanReferences } from '@/utils/scanReference';
import { FALLBACK_NAME, hasPatternToken, type FileNameValues } from './fileNamePattern';
import type { NamingRow } from './listNamingRows';

export interface PhotoNumbers {
  photoNumber: number;
  stepNumber: number;
}

/** A photo without a point has no `numbers`, and its time stands for each. */
export const buildFileNameValues = (row: NamingRow, numbers: PhotoNumbers | null): FileNameValues => {
  const [date = '', time = ''] = formatCaptureDateTime(row).replace(/:/g, '').split(' ');
  const values: FileNameValues = {
    pointName: row.pointName ?? FALLBACK_NAME,
    photoIndex: numbers ? padTwoDigits(numbers.photoNumber) : time,
    photoNumber: String(numbers?.photoNumber ?? time),
    photoStep: row.photoStep ?? '',
    stepNumber: String(numbers?.stepNumber ?? time),
    date,
    time,
    missionName: row.missionName ?? '',
    orderReference: row.orderReference ?? '',
    templateName: row.template?.name ?? '',
    surveyorName: row.surveyorName,
    scanReference: extractScanReferences(row.note)[0] ?? '',
  };
  for (const [name, value] of Object.entries(row.importedAttributes ?? {})) values[`column:${name}`] = value;
  for (const { id, label } of row.template?.fields ?? []) {
    const token = `field:${label}` as const;
    // Formatting an answer can translate it, which is slow.
    if (hasPatternToken(row.settings.fileNamePattern, token))
      values[token] = formatTemplateValue(row.templateValues[id] ?? '');
  }
  return values;
};

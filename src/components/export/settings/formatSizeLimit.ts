import { i18n } from '@/i18n/i18n';
import { formatByteSize } from '@/i18n/localizedFormats';

/** Clients state a limit under 1 MB in kilobytes. */
export const formatSizeLimit = (sizeBytes: number): string =>
  sizeBytes < 1e6 ? i18n.t('delivery.kilobytes', { size: sizeBytes / 1000 }) : formatByteSize(sizeBytes);

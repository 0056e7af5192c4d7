import type { mapFiles } from '@/i18n/en/mapFiles';
import { UserFacingError } from '@/utils/errors';

/** A refused map file. `detail` names the offending values. */
export class MapFileError extends UserFacingError {
  constructor(reason: keyof typeof mapFiles.refusal, detail: string) {
    super(`Map file refused: reason=${reason}, ${detail}`, `mapFiles.refusal.${reason}`);
  }
}

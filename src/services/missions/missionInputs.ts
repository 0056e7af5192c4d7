import { z } from 'zod';
import { collapseWhitespace } from '@/utils/text';

export const MAX_NAME_LENGTH = 80;

export const MAX_VISIT_COMMENT_LENGTH = 500;

/** The name that the user types for a mission or an unlisted point. */
export const nameSchema = z.string().overwrite(collapseWhitespace).min(1).max(MAX_NAME_LENGTH);

export const MAX_MISSION_POINT_COUNT = 2000;

// SKELETON
import type { CompassSensors } from '@/types/compass.types';

export const previewCompassSensors: CompassSensors = {};

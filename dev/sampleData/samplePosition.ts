import type { Coordinates } from '@/types/geo.types';

export const SAMPLE_POSITION: Coordinates = { lat: 45.777222, lon: 3.087025 };

import { createContext, useContext } from 'react';
import { toneColors, type Tone, type ToneColors } from '@/theme/palette';

export const ToneContext = createContext<Tone>('dark');

/** Returns the colours that are legible on the nearest background. */
export const useToneColors = (): ToneColors => toneColors[useContext(ToneContext)];

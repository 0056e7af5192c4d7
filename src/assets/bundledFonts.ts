import { RobotoCondensed_500Medium } from '@expo-google-fonts/roboto-condensed/500Medium';
import { RobotoSlab_400Regular } from '@expo-google-fonts/roboto-slab/400Regular';
import { RobotoSlab_500Medium } from '@expo-google-fonts/roboto-slab/500Medium';
import { RobotoSlab_700Bold } from '@expo-google-fonts/roboto-slab/700Bold';
import DejaVuSansCondensed from 'dejavu-fonts-ttf/ttf/DejaVuSansCondensed.ttf';
import type { BundledFont } from '@/types/graphics.types';

/** Asset module ids. The stamp is condensed so that 120 characters fit two portrait lines. */
export const bundledFonts: Record<BundledFont, number> = {
  stamp: RobotoCondensed_500Medium,
  regular: RobotoSlab_400Regular,
  medium: RobotoSlab_500Medium,
  bold: RobotoSlab_700Bold,
  // The stamp and the report fall back to it for ticks, arrows and other signs that Roboto lacks.
  symbols: DejaVuSansCondensed,
};

// Renders logo.svg to the PNG files that app.config.ts uses.
import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { palette } from '@/theme/palette';
import { chromiumOptions } from './chromiumOptions';

const IMAGE_DIRECTORY = 'src/assets/images';

const generateIcons = async (): Promise<void> => {
  const logo = readFileSync(`${IMAGE_DIRECTORY}/logo.svg`, 'utf8');
  const browser = await chromium.launch(chromiumOptions);
  const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });

  // The drawing fits the safe zone of an Android adaptive icon. The opaque icon has no such zone, so it is enlarged.
  await page.setContent(`<body style="margin: 0; overflow: hidden">${logo}</body>`);
  await page.screenshot({ path: `${IMAGE_DIRECTORY}/logo.png`, omitBackground: true });
  await page.addStyleTag({ content: `body { background: ${palette.navy} } svg { scale: 1.45 }` });
  await page.screenshot({ path: `${IMAGE_DIRECTORY}/icon.png` });
  await browser.close();
};

void generateIcons();

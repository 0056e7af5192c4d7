import { backUpToDrive, createPhoneWithDrive, restoreFromDrive } from '@test/support/backup';
import { createTestServices } from '@test/support/createTestServices';
import { createPickedFile } from '@test/support/files';
import { inspectImage } from '@test/support/images';
import { readLogoUri, writeSurveyorProfile } from '@/services/settings/surveyorProfile';
import { encodeLogo } from './encodeLogo';
import { rasterizeImage } from './imageCodec';

let services;
let transparentPng;

beforeEach(async () => {
  services = await createTestServices();
  const { skia } = services.graphics;
  const image = rasterizeImage(skia, { width: 1200, height: 300 }, (canvas) => canvas.clear(new Float32Array(4)));
  transparentPng = createPickedFile('logo.png', image.encodeToBytes());
});

const inspectLogo = async (file) => {
  const [, base64] = (await encodeLogo(services.graphics, file)).split(',');
  return inspectImage(services.graphics.skia, new Uint8Array(Buffer.from(base64, 'base64')));
};

it('downscales a large logo', async () => {
  expect(await inspectLogo(transparentPng)).toMatchObject({ width: 600, height: 150 });
});

it('makes transparent pixels white', async () => {
  expect((await inspectLogo(transparentPng)).readPixel(0.5, 0.5)).toEqual([255, 255, 255]);
});

it.each(['', '%PDF-1.7'])('names a file that is not an image: %j', async (content) => {
  await expect(inspectLogo(createPickedFile('logo.pdf', content))).rejects.toMatchObject({
    messageKey: 'settings.surveyor.notAnImage',
    messageValues: { fileName: 'logo.pdf' },
  });
});

it('refuses an oversized file without reading it', async () => {
  await expect(inspectLogo({ fileName: 'film.mp4', sizeBytes: 1e9 })).rejects.toMatchObject({
    messageKey: 'settings.surveyor.logoTooLarge',
  });
});

it('keeps the logo through a backup and a restore', async () => {
  const logoUri = await encodeLogo(services.graphics, transparentPng);
  writeSurveyorProfile(services, { surveyorName: '', companyName: '', logoUri });
  await backUpToDrive(services);
  const otherPhone = await createPhoneWithDrive(services);

  await restoreFromDrive(otherPhone);

  expect(readLogoUri(otherPhone)).toBe(logoUri);
});

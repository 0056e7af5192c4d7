import { runInNewContext } from 'node:vm';
import { createFakeServiceAdapters } from '@test/fakes/createFakeServiceAdapters';
import { createTestServices } from '@test/support/createTestServices';
import { inspectImage } from '@test/support/images';
import { createSavedPhoto, getSmallJpeg } from '@test/support/records';
import { createWorkletRunner } from '@/adapters/createWorkletRunner';
import { readReportImage } from '@/services/report/readReportImage';
import { encodeLogo } from '@/services/stamp/encodeLogo';

const worklets = jest.requireMock('react-native-worklets');

/** Rebuilds a worklet from what Babel serializes for another runtime: its code and the values that it captures. */
const copyToRuntime = (value) => {
  if (typeof value !== 'function') return value;
  if (!value.__initData) throw new Error(`Not a worklet: name=${value.name}`);
  const closureEntries = Object.entries(value.__closure).map(([name, captured]) => [name, copyToRuntime(captured)]);
  return runInNewContext(`(${value.__initData.code})`).bind({ __closure: Object.fromEntries(closureEntries) });
};

let services;
let photo;

beforeEach(async () => {
  worklets.createWorkletRuntime = jest.fn(() => ({}));
  worklets.runOnRuntimeAsync = jest.fn(async (_runtime, worklet, ...values) => copyToRuntime(worklet)(...values));
  services = await createTestServices({ ...(await createFakeServiceAdapters()), runWorklet: createWorkletRunner() });
  photo = await createSavedPhoto(services);
});

it('renders a photo with only the code that reaches the worklet runtime', async () => {
  const { stampedPath } = await services.renderQueue.ensureRendered(photo.id);

  const jpeg = await services.fileStorage.readFile(stampedPath);
  expect(inspectImage(services.graphics.skia, jpeg)).toMatchObject({ width: 90, height: 120 });
});

it('encodes a report image with only the code that reaches the worklet runtime', async () => {
  const { jpeg } = await readReportImage(services, photo);

  expect(inspectImage(services.graphics.skia, jpeg)).toMatchObject({ width: 90, height: 120 });
});

it('encodes a logo with only the code that reaches the worklet runtime', async () => {
  const bytes = getSmallJpeg(services);
  const file = { fileName: 'logo.jpg', sizeBytes: bytes.length, readBytes: async () => bytes };

  expect(await encodeLogo(services.graphics, file)).toMatch(/^data:image\/jpeg;base64,\/9j\//);
});

it('runs every worklet on one runtime', async () => {
  await readReportImage(services, photo);

  expect(worklets.runOnRuntimeAsync).toHaveBeenCalledTimes(2);
  expect(worklets.createWorkletRuntime).toHaveBeenCalledTimes(1);
});

import { getLocales } from 'expo-localization';
import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import { deviceDictation } from './deviceDictation';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: {
    ...jest.requireActual('@test/fakes/createFakeNativeEmitter').createFakeNativeEmitter(),
    supportsOnDeviceRecognition: jest.fn(),
    getSupportedLocales: jest.fn(),
    start: jest.fn(),
    stop: jest.fn(),
    abort: jest.fn(),
  },
}));

const SUPPORTED_LOCALES = ['en-GB', 'en-US', 'fr-CA', 'fr-FR'];

const configureDevice = ({
  apiLevel = 33,
  supportsOnDevice = true,
  installedLocales = SUPPORTED_LOCALES,
  localeQueryError = null,
  languageTag = 'fr-FR',
  regionCode = 'FR',
}) => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(Platform.select({ android: apiLevel, ios: '18.2' }));
  getLocales.mockReturnValue([{ languageTag, regionCode }]);
  recognizer.supportsOnDeviceRecognition.mockReturnValue(supportsOnDevice);
  recognizer.getSupportedLocales.mockImplementation(async () => {
    if (localeQueryError) throw localeQueryError;
    return { locales: SUPPORTED_LOCALES, installedLocales };
  });
};

const startRecognition = () => {
  const controller = new AbortController();
  const onTranscript = jest.fn();
  const completion = deviceDictation.recognizeSpeech({ locale: 'fr-FR', stopSignal: controller.signal, onTranscript });
  const requestStop = () => {
    controller.abort();
    return jest.advanceTimersByTimeAsync(0);
  };
  return { completion, onTranscript, requestStop };
};

const emitResult = (transcript, isFinal) => recognizer.emit('result', { results: [{ transcript }], isFinal });

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

afterEach(async () => {
  recognizer.emit('end');
  await jest.advanceTimersByTimeAsync(0);
});

describe('checkAvailability for French', () => {
  it.each(
    Platform.select({
      android: [
        ['the device locale when it is installed', {}, 'fr-FR'],
        ['another installed variant', { installedLocales: ['en-US', 'fr-CA'] }, 'fr-CA'],
        ['an installed variant on an English device', { languageTag: 'en-US', installedLocales: ['fr-FR'] }, 'fr-FR'],
      ],
      ios: [
        ['the default locale in France', {}, 'fr-FR'],
        ['the default locale in Canada', { languageTag: 'fr-CA', regionCode: 'CA' }, 'fr-CA'],
      ],
    }),
  )('selects %s', async (_description, device, locale) => {
    configureDevice(device);

    expect(await deviceDictation.checkAvailability('fr')).toEqual({ isAvailable: true, locale });
  });

  it.each(
    Platform.select({
      android: [
        ['on Android 12, although the support check passes', { apiLevel: 32 }, 'systemTooOld'],
        ['when the support check fails', { supportsOnDevice: false }, 'noOnDeviceRecognizer'],
        ['when the locale query fails', { localeQueryError: new Error('error_14') }, 'noOnDeviceRecognizer'],
        ['when the language is supported but not installed', { installedLocales: ['en-US'] }, 'languageNotInstalled'],
      ],
      ios: [
        ['when the support check fails', { supportsOnDevice: false }, 'noOnDeviceRecognizer'],
        [
          'on an English device that lists French as installed',
          { languageTag: 'en-GB', regionCode: 'GB' },
          'notDefaultLocale',
        ],
        ['when the region differs from that of the language', { regionCode: 'CA' }, 'notDefaultLocale'],
        [
          'when the recognizer does not list the default locale',
          { languageTag: 'fr-SN', regionCode: 'SN' },
          'notDefaultLocale',
        ],
      ],
    }),
  )('refuses %s', async (_description, device, reason) => {
    configureDevice(device);

    expect(await deviceDictation.checkAvailability('fr')).toEqual({ isAvailable: false, reason });
  });
});

describe('recognizeSpeech', () => {
  it('requires on-device recognition', () => {
    startRecognition();

    expect(recognizer.start).toHaveBeenCalledWith(
      expect.objectContaining({ lang: 'fr-FR', requiresOnDeviceRecognition: true }),
    );
  });

  it('replaces an interim result with the next one', () => {
    const { onTranscript } = startRecognition();
    emitResult('au banc', false);
    emitResult('Hauban détendu', true);

    expect(onTranscript.mock.calls).toEqual([['au banc'], ['Hauban détendu']]);
  });

  it('appends the speech that follows a final result', () => {
    const { onTranscript } = startRecognition();
    emitResult('Hauban détendu.', true);
    emitResult(' Côté route', false);

    expect(onTranscript).toHaveBeenLastCalledWith('Hauban détendu. Côté route');
  });

  it('keeps the transcript when the last result is empty', () => {
    const { onTranscript } = startRecognition();
    emitResult('Hauban', false);
    recognizer.emit('result', { results: [], isFinal: true });

    expect(onTranscript).toHaveBeenLastCalledWith('Hauban');
  });

  it('waits for the final result after a stop', async () => {
    const { onTranscript, requestStop } = startRecognition();
    recognizer.emit('start');
    await requestStop();
    emitResult('Hauban détendu', true);

    expect(onTranscript).toHaveBeenLastCalledWith('Hauban détendu');
  });

  it('defers a stop until the recognizer has started', async () => {
    await startRecognition().requestStop();
    expect(recognizer.stop).not.toHaveBeenCalled();

    recognizer.emit('start');
    await jest.advanceTimersByTimeAsync(0);
    expect(recognizer.stop).toHaveBeenCalledTimes(1);
  });

  it('aborts a recognizer that ignores the stop', async () => {
    const { completion, requestStop } = startRecognition();
    recognizer.emit('start');
    await requestStop();
    await jest.advanceTimersByTimeAsync(5000);
    await completion;

    expect(recognizer.abort).toHaveBeenCalledTimes(1);
  });

  it('ignores results after the end', async () => {
    const { completion, onTranscript } = startRecognition();
    recognizer.emit('end');
    await completion;
    emitResult('Hauban', true);

    expect(onTranscript).not.toHaveBeenCalled();
  });

  it.each(['no-speech', 'speech-timeout', 'interrupted'])('ends normally after %s', async (error) => {
    const { completion } = startRecognition();
    recognizer.emit('error', { error, message: '' });

    await expect(completion).resolves.toBeUndefined();
  });

  it.each([
    ['service-not-allowed', 'dictation.unavailable.languageNotInstalled'],
    ['language-not-supported', 'dictation.unavailable.languageNotInstalled'],
    ['audio-capture', 'dictation.failed'],
  ])('explains %s without waiting for an end event', async (error, messageKey) => {
    const { completion } = startRecognition();
    recognizer.emit('error', { error, message: '' });

    await expect(completion).rejects.toMatchObject({ messageKey });
  });
});

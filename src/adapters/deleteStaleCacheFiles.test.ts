import { Directory } from 'expo-file-system';
import { Platform } from 'react-native';
import { deleteStaleCacheFiles } from './deleteStaleCacheFiles';
import { deviceFileStorage } from './deviceFileStorage';

const RECORDING_PATH = Platform.select({ android: 'cache/Audio/1.m4a', ios: 'cache/ExpoAudio/1.m4a' });

afterEach(() => jest.restoreAllMocks());

it.each(['cache/Camera/1.jpg', RECORDING_PATH])('deletes %s', (path) => {
  deviceFileStorage.writeFile(path, 'media');

  deleteStaleCacheFiles();

  expect(deviceFileStorage.getFileSize(path)).toBeNull();
});

it('does not throw if a deletion fails', () => {
  deviceFileStorage.writeFile('cache/Camera/2.jpg', 'media');
  jest.spyOn(Directory.prototype, 'delete').mockImplementation(() => {
    throw new Error('EBUSY');
  });

  expect(deleteStaleCacheFiles).not.toThrow();
});

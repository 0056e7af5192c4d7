import { Directory } from 'expo-file-system';

/** Both platforms rename a directory that moves to a missing one. The library's Jest mock would nest it instead. */
export const mockDirectoryMove = () =>
  jest.spyOn(Directory.prototype, 'move').mockImplementation(async function (destination) {
    const target = destination.exists ? new Directory(destination, this.name) : destination;
    target.create();
    for (const entry of this.list()) await entry.move(target);
    this.delete();
  });

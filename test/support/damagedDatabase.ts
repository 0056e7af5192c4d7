import { createFakeServiceAdapters } from '../fakes/createFakeServiceAdapters';

export const PAGE_BYTES = 4096;

/** Returns the adapters of `phone` over `databaseBytes`, with the page at `pageIndex` overwritten. */
export const createAdaptersWithDamagedBytes = async (phone, databaseBytes, pageIndex) => {
  const damagedBytes = databaseBytes.slice().fill(0xaa, pageIndex * PAGE_BYTES, (pageIndex + 1) * PAGE_BYTES);
  const { database, openDatabase, runTransactionAsync, moveDatabase, fileStorage } =
    await createFakeServiceAdapters(damagedBytes);
  const moveToPhoneStorage = async (targetPath) => {
    await moveDatabase(targetPath);
    phone.fileStorage.writeFile(targetPath, fileStorage.files.get(targetPath));
  };
  return { ...phone, database, openDatabase, runTransactionAsync, moveDatabase: moveToPhoneStorage };
};

/** Damages the root page of a table or an index. That of `sqlite_master` holds the file's header. */
export const createAdaptersWithDamagedPage = (phone, name) => {
  const [{ rootpage } = { rootpage: 1 }] = phone.database.all(
    `select rootpage from sqlite_master where name = '${name}'`,
  );
  return createAdaptersWithDamagedBytes(phone, phone.connection.export(), rootpage - 1);
};

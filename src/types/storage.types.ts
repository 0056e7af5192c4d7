import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';

/** A synchronous Drizzle connection or transaction. */
export type Database = BaseSQLiteDatabase<'sync', unknown>;

export type SqlValue = string | number | Uint8Array | null;

export type SqlRow = Record<string, SqlValue>;

/** An in-memory copy of a SQLite file. On a phone, its queries run outside the JavaScript thread. */
export interface TemporaryDatabase {
  /** Rejects if the file is not a valid database. */
  queryRows: (source: string, parameters?: SqlValue[]) => Promise<SqlRow[]>;
  close: () => Promise<void>;
}

/**
 * For each database that has edited a row, the revision of its latest edit. A row starts as `{ created: 1 }`, and one
 * that recovery has rebuilt as `{}`, which every other version dominates.
 */
export type VersionVector = Record<string, number>;

/** A connection to a SQLite file other than the app's database. */
export interface DatabaseFile {
  database: Database;
  /** The name by which another connection can `ATTACH` the file, until `close` is called. */
  sqlitePath: string;
  /** For a long query. On a phone, it runs outside the JavaScript thread. */
  queryRows: (source: string) => Promise<SqlRow[]>;
  close: () => void;
}

export interface FileWriter {
  write: (bytes: Uint8Array) => void;
  close: () => void;
}

/**
 * The app's private files. Paths are relative, and those under `cache/` are in the system's cache directory.
 * Writes create parent directories and fail if the target exists.
 */
export interface FileStorage {
  getUri: (path: string) => string;
  /** Returns null if there is no file at `path`. */
  getFileSize: (path: string) => number | null;
  /** Resolves to the bytes that the app can still write, or to `Infinity` if the system does not report them. */
  getFreeBytes: () => Promise<number>;
  /** Returns entry names, or an empty array if there is no directory at `path`. */
  listDirectory: (path: string) => string[];
  /** Like `listDirectory`, without blocking the JavaScript thread. For a directory of thousands of entries. */
  listDirectoryAsync: (path: string) => Promise<string[]>;
  readFile: (path: string) => Promise<Uint8Array>;
  /** Reads `length` bytes from `offset`. The range must be inside the file. */
  readFileRange: (path: string, offset: number, length: number) => Uint8Array;
  writeFile: (path: string, content: Uint8Array | string) => void;
  openFileWriter: (path: string) => FileWriter;
  /** Moves a file that the camera or the recorder wrote into the storage. */
  importFile: (sourceUri: string, targetPath: string) => Promise<void>;
  copyFile: (sourcePath: string, targetPath: string) => Promise<void>;
  moveFile: (sourcePath: string, targetPath: string) => Promise<void>;
  moveDirectory: (sourcePath: string, targetPath: string) => Promise<void>;
  /**
   * Flushes files and directories to the storage device, in order, so that they survive a power loss. A new or moved
   * entry is durable once its parent directory is flushed too. Rejects if a path does not exist.
   */
  syncPaths: (paths: string[]) => Promise<void>;
  /** Does nothing if there is no file at `path`. */
  deleteFile: (path: string) => void;
  /** Recursive. Does nothing if there is no directory at `path`. */
  deleteDirectory: (path: string) => void;
}

export interface PreferenceStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
}

export interface PickedFile {
  fileName: string;
  sizeBytes: number;
  readBytes: () => Promise<Uint8Array>;
}

export interface SharedFile {
  uri: string;
  fileName: string;
}

export interface ShareRequest {
  files: SharedFile[];
  mimeType: string;
  message?: string;
}

/** `shared` means that another app took the files, not that it delivered them. Only Android reports `unknown`. */
export type ShareOutcome = 'shared' | 'dismissed' | 'unknown';

export interface ExternalFile {
  getSize: () => number;
  readBytes: () => Promise<Uint8Array>;
  /** Copies the file natively to `targetPath` of the `FileStorage`. */
  copyToStorage: (targetPath: string) => Promise<void>;
  delete: () => void;
}

/** The entries of one directory, by name. */
export interface ExternalListing {
  files: Map<string, ExternalFile>;
  directories: Map<string, ExternalDirectory>;
}

/**
 * A directory outside the app. Android's Storage Access Framework has no paths, so a child is reached only through
 * `listEntries` or `createDirectory`.
 */
export interface ExternalDirectory {
  /** For display only. */
  name: string;
  /** Costs one provider query per entry on Android: list a large directory once. */
  listEntries: () => ExternalListing;
  /** No entry may already have this `name`. */
  createDirectory: (name: string) => ExternalDirectory;
  /**
   * Copies files of the `FileStorage` natively into this directory under their own names, which must be unused.
   * Resolves to the names of the copies, which a provider may have changed. If a copy fails or is truncated, it deletes
   * the copies and rejects. Each call lists the directory twice.
   */
  copyFromStorage: (sourcePaths: string[]) => Promise<string[]>;
}

export interface ExternalStorage {
  /** Opens the system's directory picker. Resolves to null if the user cancels. */
  pickDirectory: () => Promise<ExternalDirectory | null>;
}

/** The native module of expo-sqlite over a sql.js connection. Like the real one, it steps one row in `runSync`. */
export const createFakeExpoSqlite = (getConnection) => {
  const openStatements = new Set();
  const openPaths = new Set();

  class NativeStatement {
    runSync(_database, parameters) {
      this.statement.bind(Object.values(parameters));
      const firstRowValues = this.statement.step() ? this.statement.get() : [];
      return { firstRowValues, changes: getConnection().getRowsModified(), lastInsertRowId: 0 };
    }

    getAllSync() {
      const rows = [];
      while (this.statement.step()) rows.push(this.statement.get());
      return rows;
    }

    getColumnNamesSync() {
      return this.statement.getColumnNames();
    }

    finalizeSync() {
      this.statement.free();
      openStatements.delete(this);
    }
  }

  class NativeDatabase {
    constructor(path) {
      this.path = path;
      openPaths.add(path);
    }

    initSync() {}

    closeSync() {
      openPaths.delete(this.path);
    }

    execSync(source) {
      getConnection().exec(source);
    }

    async execAsync(source) {
      this.execSync(source);
    }

    prepareSync(nativeStatement, source) {
      nativeStatement.statement = getConnection().prepare(source);
      openStatements.add(nativeStatement);
    }

    // sql.js does not expose sqlite3_get_autocommit.
    isInTransactionSync() {
      try {
        getConnection().run('begin; rollback');
        return false;
      } catch {
        return true;
      }
    }
  }

  return {
    NativeDatabase,
    NativeStatement,
    defaultDatabaseDirectory: '/mock/document/SQLite',
    ensureDatabasePathExistsSync: () => {},
    openStatements,
    openPaths,
  };
};

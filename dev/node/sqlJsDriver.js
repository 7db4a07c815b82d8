import initSqlJs from 'sql.js';

let sqlJsPromise;

function assertBindable(parameters) {
  const index = parameters.findIndex(
    (value) => value === undefined || (typeof value === 'object' && value !== null),
  );
  if (index !== -1) {
    throw new TypeError(`parameters[${index}] must be a string, number, boolean or null`);
  }
}

/**
 * Real SQLite behind the part of expo-sqlite's API that the app uses. The data outlives
 * `closeAsync`, as a file does, so a test can restart the app on it.
 */
export async function createSqlJsDriver(databaseBytes) {
  sqlJsPromise ??= initSqlJs();
  const database = new (await sqlJsPromise).Database(databaseBytes);

  function selectRows(sql, parameters) {
    assertBindable(parameters);
    const statement = database.prepare(sql, parameters);
    try {
      const columnNames = statement.getColumnNames();
      const rows = [];
      while (statement.step()) {
        rows.push(
          Object.fromEntries(statement.get().map((value, index) => [columnNames[index], value])),
        );
      }
      return rows;
    } finally {
      statement.free();
    }
  }

  return {
    async execAsync(sql) {
      database.exec(sql);
    },
    async runAsync(sql, parameters) {
      selectRows(sql, parameters);
      return { changes: database.getRowsModified() };
    },
    getAllAsync: async (sql, parameters) => selectRows(sql, parameters),
    getFirstAsync: async (sql, parameters) => selectRows(sql, parameters)[0] ?? null,
    closeAsync: async () => {},
    /** Returns the database file. sql.js reopens the connection, which resets its pragmas. */
    exportBytes: () => database.export(),
  };
}

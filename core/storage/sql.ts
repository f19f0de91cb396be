// The small async interface that expo-sqlite fills in the app and better-sqlite3 in Node.
export type SqlValue = string | number | null | Uint8Array;

export interface SqlDatabase {
  all<Row>(sql: string, params?: readonly SqlValue[]): Promise<Row[]>;
  /** Resolves to the number of rows changed. */
  run(sql: string, params?: readonly SqlValue[]): Promise<number>;
  /** Runs several statements that take no parameters. */
  exec(sql: string): Promise<void>;
  close(): Promise<void>;
}

export interface DatabaseOpener {
  /** Opens the bundled airport database. `reinstall` first copies it afresh from the app's assets. */
  openAirports(options?: { reinstall: boolean }): Promise<SqlDatabase>;
  /** Opens one of the app's own files, creating it when there is none. */
  open(name: string): Promise<SqlDatabase>;
  remove(name: string): Promise<void>;
}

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
  /** Opens one of the app's files, creating it when there is none. */
  open(name: string): Promise<SqlDatabase>;
  /** Deletes a file that exists and is closed. */
  remove(name: string): Promise<void>;
  /** The airport database among the app's assets. Its version is a hexadecimal hash of its content. */
  bundledAirports: { version: string; copyTo(name: string): Promise<void> };
}

// Drivers differ in their error classes, but all pass SQLite's message on.

export function isCorruptionError(error: unknown): boolean {
  return /disk image is malformed|malformed database schema|not a database|vtable constructor failed|fts5: corrupt/.test(
    String(error),
  );
}

export function isStorageError(error: unknown): boolean {
  return /disk is full|disk I\/O error|unable to open database/.test(
    String(error),
  );
}

// expo-sqlite exposes no result code, so these are SQLite's own texts for SQLITE_CORRUPT and
// SQLITE_NOTADB. A lock, a full disk or an I/O error must never match: recovery discards data.
const CORRUPTION_MESSAGE =
  /database disk image is malformed|malformed database schema|file is not a database/;

export class IntegrityCheckError extends Error {
  override readonly name = 'IntegrityCheckError';
}

export function indicatesCorruptFile(error: unknown): boolean {
  return error instanceof IntegrityCheckError || CORRUPTION_MESSAGE.test(String(error));
}

/** The flight index at version n is the result of the first n steps. Add steps; never change one. */
export const INDEX_MIGRATIONS: readonly string[] = [
    `CREATE TABLE flights (
        id TEXT PRIMARY KEY,
        record_bytes INTEGER NOT NULL,
        record TEXT NOT NULL
    ) STRICT`,
    // The rows are read again from the files, which gives them their zone and the record's new fields.
    'DELETE FROM flights; ALTER TABLE flights ADD COLUMN utc_offset_min INTEGER',
]

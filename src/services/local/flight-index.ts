import type { FlightRecord } from '@vario/models/flight-record'
import { INDEX_MIGRATIONS } from '@vario/models/migrations'
import { reportError } from '@vario/services/core/faults'
import { takeTurns } from '@vario/services/core/promises'
import {
    type SQLiteDatabase,
    deleteDatabaseAsync,
    openDatabaseAsync,
} from 'expo-sqlite'

/** A flight's record without its routes, and the size of the file that it was read from. */
export interface IndexEntry {
    id: string
    recordBytes: number
    record: Omit<FlightRecord, 'score'>
    /** Of the clocks at the take-off. Looking it up for a whole book would take longer than opening it may. */
    utcOffsetMin: number | null
}

/** A copy of the records, which saves reading thousands of files. Its failures lose nothing, so they are only reported. */
export interface FlightIndex {
    entries: IndexEntry[]
    put(entries: readonly IndexEntry[]): void
    remove(ids: readonly string[]): void
}

type Row = Omit<IndexEntry, 'record'> & { record: string }

const NAME = 'flight-index.db'
/** A few milliseconds of parsing on a phone, which may be in the air when the app restarts. */
const ROWS_AT_ONCE = 250

const migrate = async (db: SQLiteDatabase): Promise<void> => {
    const row = await db.getFirstAsync<{ user_version: number }>(
        'PRAGMA user_version',
    )
    const version = row?.user_version ?? 0
    if (version > INDEX_MIGRATIONS.length)
        throw new Error('The flight index is from a newer version')
    // The whole index is read at each start, and a browser pays for every read of its file.
    if (version === 0) await db.execAsync('PRAGMA page_size = 65536')
    for (let step = version; step < INDEX_MIGRATIONS.length; step++)
        await db.execAsync(
            `BEGIN; ${INDEX_MIGRATIONS[step]}; PRAGMA user_version = ${step + 1}; COMMIT`,
        )
}

const entryOf = (row: Row): IndexEntry => {
    const entry: IndexEntry = { ...row, record: JSON.parse(row.record) }
    // SQLite has no checksums, and checking every field would take longer than opening the book may.
    if (!entry.record.summary?.startedAt)
        throw new Error('The flight index is damaged')
    return entry
}

const readEntries = async (db: SQLiteDatabase): Promise<IndexEntry[]> => {
    await migrate(db)
    const entries: IndexEntry[] = []
    for (;;) {
        const rows = await db.getAllAsync<Row>(
            'SELECT id, record_bytes AS recordBytes, record, utc_offset_min AS utcOffsetMin FROM flights WHERE id > ? ORDER BY id LIMIT ?',
            entries.at(-1)?.id ?? '',
            ROWS_AT_ONCE,
        )
        entries.push(...rows.map(entryOf))
        if (rows.length < ROWS_AT_ONCE) return entries
    }
}

const open = async (): Promise<FlightIndex> => {
    const db = await openDatabaseAsync(NAME)
    const inTurn = takeTurns()
    const run = (sql: string, items: readonly unknown[]): void => {
        if (items.length > 0)
            inTurn(() => db.runAsync(sql, JSON.stringify(items))).catch(
                reportError,
            )
    }
    try {
        return {
            entries: await readEntries(db),
            put: entries =>
                run(
                    `INSERT OR REPLACE INTO flights
                     SELECT value ->> 'id', value ->> 'recordBytes', value -> 'record', value ->> 'utcOffsetMin'
                     FROM json_each(?)`,
                    entries,
                ),
            remove: ids =>
                run(
                    'DELETE FROM flights WHERE id IN (SELECT value FROM json_each(?))',
                    ids,
                ),
        }
    } catch (error) {
        await db.closeAsync()
        throw error
    }
}

/**
 * A damaged index is thrown away and begins empty. Where there can be none (a
 * second browser tab, or a page served without HTTPS), the book is read from its files each time.
 */
export const openFlightIndex = (): Promise<FlightIndex> =>
    open()
        .catch(async error => {
            reportError(error)
            await deleteDatabaseAsync(NAME)
            return open()
        })
        .catch(error => {
            reportError(error)
            return { entries: [], put: () => {}, remove: () => {} }
        })

import Database from 'libsql'
import type { LiveFix } from '@vario/types/live'
import { RateLimiterMemory } from 'rate-limiter-flexible'
import { join } from 'node:path'
import { messageOf } from '@vario/utils/errors'
import { mkdirSync } from 'node:fs'
import { type Store, type Surroundings, TRACK_LIFETIME_MS } from './store'
import { clearInterval, setInterval } from 'node:timers'

const SCHEMA_VERSION = 1
const SCHEMA = `
    PRAGMA journal_mode = WAL;
    PRAGMA synchronous = FULL;
    PRAGMA secure_delete = ON;
    CREATE TABLE IF NOT EXISTS claims (
        code TEXT PRIMARY KEY, secret_hash TEXT NOT NULL
    ) WITHOUT ROWID;
    CREATE TABLE IF NOT EXISTS fixes (
        code TEXT NOT NULL, t INTEGER NOT NULL, fix TEXT NOT NULL, PRIMARY KEY (code, t)
    ) WITHOUT ROWID;
    CREATE INDEX IF NOT EXISTS fixes_by_time ON fixes (t);
    PRAGMA user_version = ${SCHEMA_VERSION};
`

/** Expired fixes go a few at a time, so that deleting them never holds up live ones. */
const SWEEP = { everyMs: 1000, rows: 5000 }

const openDatabase = (dataDir: string): Database.Database => {
    try {
        mkdirSync(dataDir, { recursive: true, mode: 0o700 })
        const db = new Database(join(dataDir, 'live.db'))
        db.exec('PRAGMA busy_timeout = 2000')
        const [version] = db.prepare('PRAGMA user_version').raw().get() as [
            number,
        ]
        if (version > SCHEMA_VERSION)
            throw new Error('a newer version of the server wrote live.db')
        db.exec(SCHEMA)
        return db
    } catch (error) {
        throw new Error(`Cannot use DATA_DIR ${dataDir}: ${messageOf(error)}`)
    }
}

/** Writes that arrive together share one transaction, and so one wait for the disk. */
export const groupCommits = (db: Database.Database) => {
    let group: { writes: (() => unknown)[]; done: Promise<unknown[]> } | null
    const commit = (writes: (() => unknown)[]): unknown[] => {
        db.exec('BEGIN')
        try {
            const results = writes.map(write => write())
            db.exec('COMMIT')
            return results
        } finally {
            // On a full disk SQLite has rolled back already. The library's own helper would try again, and hide the cause.
            if (db.inTransaction) db.exec('ROLLBACK')
        }
    }
    return async <Result>(write: () => Result): Promise<Result> => {
        if (!group) {
            const writes: (() => unknown)[] = []
            const done = new Promise(setImmediate).then(() => {
                group = null
                return commit(writes)
            })
            group = { writes, done }
        }
        const index = group.writes.push(write) - 1
        return (await group.done)[index] as Result
    }
}

export const openSqliteStore = (
    dataDir: string,
    { now, log }: Surroundings,
): Store => {
    const db = openDatabase(dataDir)
    const committed = groupCommits(db)
    const lookup = (sql: string) => {
        const statement = db.prepare(sql).raw()
        return (code: string) =>
            (statement.get(code) as [string] | undefined)?.[0] ?? null
    }
    const claimOf = lookup('SELECT secret_hash FROM claims WHERE code = ?')
    const latestOf = lookup(
        'SELECT fix FROM fixes WHERE code = ? ORDER BY t DESC LIMIT 1',
    )
    const addClaim = db.prepare('INSERT OR IGNORE INTO claims VALUES (?, ?)')
    const addFix = db.prepare('INSERT OR IGNORE INTO fixes VALUES (?, ?, ?)')
    const sweep = db.prepare(
        'DELETE FROM fixes WHERE (code, t) IN (SELECT code, t FROM fixes WHERE t <= ? LIMIT ?)',
    )
    const sweeper = setInterval(() => {
        committed(() => sweep.run(now() - TRACK_LIFETIME_MS, SWEEP.rows)).catch(
            error => log(`Cannot delete old tracks: ${messageOf(error)}`),
        )
    }, SWEEP.everyMs).unref()

    return {
        claimOf: async code => claimOf(code),
        claim: (code, secretHash) =>
            committed(() => {
                addClaim.run(code, secretHash)
                return claimOf(code) ?? secretHash
            }),
        addFixes: (code, fixes) =>
            committed(() =>
                fixes.filter(
                    fix => addFix.run(code, fix.t, JSON.stringify(fix)).changes,
                ),
            ),
        latestFix: async code =>
            JSON.parse(latestOf(code) ?? 'null') as LiveFix | null,
        counter: options => new RateLimiterMemory(options),
        close: async () => {
            clearInterval(sweeper)
            await committed(() => {})
            db.close()
        },
    }
}

import initSqlJs from 'sql.js'

type Row = Record<string, unknown>

/** The databases, by name. Bytes stand for a file that has not been opened yet, such as a damaged one. */
export const databases = new Map<string, Uint8Array | initSqlJs.Database>()

/** The same SQL on sql.js, since the native module does not run in jest. */
export const openDatabaseAsync = jest.fn(async (name: string) => {
    const stored = databases.get(name)
    const db =
        stored && 'exec' in stored
            ? stored
            : new (await initSqlJs()).Database(stored)
    databases.set(name, db)
    const getAllAsync = async (
        sql: string,
        ...params: (string | number)[]
    ): Promise<Row[]> =>
        db
            .exec(sql, params)
            .flatMap(({ columns, values }) =>
                values.map(row =>
                    Object.fromEntries(
                        columns.map((column, i) => [column, row[i]]),
                    ),
                ),
            )
    return {
        getAllAsync,
        getFirstAsync: async (sql: string) =>
            (await getAllAsync(sql))[0] ?? null,
        execAsync: async (sql: string) => void db.exec(sql),
        runAsync: async (sql: string, ...params: string[]) =>
            void db.run(sql, params),
        closeAsync: async () => {},
    }
})

export const deleteDatabaseAsync = async (name: string) =>
    void databases.delete(name)

import Database from 'libsql'
import { groupCommits } from '../../server/stores/sqlite'

it('names a full disk as the cause, keeps no part of a failed group, and goes on when there is room', async () => {
    const db = new Database(':memory:')
    db.exec('CREATE TABLE t (x PRIMARY KEY); PRAGMA max_page_count = 4')
    const committed = groupCommits(db)
    const insert = (text: string) =>
        committed(() => db.prepare('INSERT INTO t VALUES (?)').run(text))
    const large = 'x'.repeat(100_000)

    await expect(
        Promise.all([insert('a'), insert(large)]),
    ).rejects.toMatchObject({
        message: expect.stringContaining('disk is full'),
    })
    await expect(Promise.all([insert('b'), insert('b')])).rejects.toMatchObject(
        {
            message: expect.stringContaining('UNIQUE'),
        },
    )
    db.exec('PRAGMA max_page_count = 1000')
    await insert(large)
    expect(db.prepare('SELECT count(*) FROM t').raw().get()).toEqual([1])
})

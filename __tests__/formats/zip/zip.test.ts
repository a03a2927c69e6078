import { atOnce } from '@vario/engine/job'
import fc from 'fast-check'
import { namedFile } from '../../../fixtures/files'
import { openZip } from '@vario/formats/zip/read'
import { writeZip } from '@vario/formats/zip/write'
import { unzipSync, zipSync } from 'fflate'

const pack = async (files: Record<string, Uint8Array>) => {
    const pieces: Uint8Array[] = []
    await writeZip(
        async piece => void pieces.push(piece),
        atOnce,
        async add => {
            for (const [path, bytes] of Object.entries(files))
                await add(path, bytes)
        },
    )
    return Buffer.concat(pieces)
}

const unpack = async (archive: Uint8Array) => {
    const files: Record<string, Uint8Array> = {}
    for (const entry of await openZip(namedFile('a.zip', archive), atOnce))
        files[entry.path] = await entry.read()
    return files
}

const hex = (files: Record<string, Uint8Array>) =>
    Object.entries(files).map(([path, bytes]) => [
        path,
        Buffer.from(bytes).toString('hex'),
    ])

it('reads back what it wrote, as another library does', () =>
    fc.assert(
        fc.asyncProperty(
            fc.uint8Array({ maxLength: 300 }),
            fc.nat(700),
            async (pattern, repeats) => {
                const files = {
                    'flights/Écrins.igc': Buffer.concat(
                        Array(repeats).fill(pattern),
                    ),
                    'notes.txt': pattern,
                    empty: new Uint8Array(),
                }
                const archive = await pack(files)
                expect(hex(await unpack(archive))).toEqual(hex(files))
                expect(hex(unzipSync(archive))).toEqual(hex(files))
            },
        ),
        { seed: 3, numRuns: 20 },
    ))

it('gives the right bytes or a plain refusal, whichever byte is damaged', async () => {
    const content = Buffer.from('B1000004600000N00700000E'.repeat(9))
    const archive = zipSync({ a: content }, { mtime: '2026-01-01' })
    for (let place = 0; place < archive.length; place++) {
        const outcome = await unpack(
            archive.map((byte, at) => (at === place ? byte ^ 0x55 : byte)),
        ).catch((error: Error) => error.message)
        if (typeof outcome === 'string')
            expect(outcome).toMatch(/^the archive /)
        else
            for (const bytes of Object.values(outcome))
                expect(Buffer.from(bytes)).toEqual(content)
    }
})

it('reads a part of an entry', async () => {
    const [entry] = await openZip(
        namedFile(
            'a.zip',
            zipSync({ a: Buffer.from('0123456789'.repeat(9000)) }),
        ),
        atOnce,
    )
    expect(Buffer.from(await entry.read(12, 15)).toString()).toBe('234')
})

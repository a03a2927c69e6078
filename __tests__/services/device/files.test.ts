import Share from 'react-native-share'
import { files } from '@vario/services/device/files'
import { pickFiles } from '@vario/services/device/file-picker'
import { shareFile } from '@vario/services/device/file-share'
import { keepLocalCopy, pick } from '@react-native-documents/picker'

jest.mock('@vario/specs/NativeFlightSensors', () => ({}))
const { disk } = require('@dr.pogodin/react-native-fs')
const LARGE = Uint8Array.from({ length: 150_001 }, (_, at) => (at * 31) % 251)
const same = (a: Uint8Array | null, b: Uint8Array) =>
    a !== null && Buffer.from(a).equals(b)

describe('files on a phone', () => {
    it('writes, appends, repairs, lists and removes', async () => {
        expect([await files.read('a/b'), await files.list('a')]).toEqual([
            null,
            [],
        ])
        await files.write('a/b', LARGE)
        await files.append('a/b', Uint8Array.of(9))
        await files.writeAt('a/b', LARGE.length, LARGE)
        expect(
            same(await files.read('a/b'), Buffer.concat([LARGE, LARGE])),
        ).toBe(true)
        await files.write('a/b', new Uint8Array())
        expect([await files.read('a/b'), await files.list('a')]).toEqual([
            new Uint8Array(),
            [{ name: 'b', size: 0 }],
        ])
        await files.remove('a/b')
        await files.remove('a/b')
        expect(await files.read('a/b')).toBeNull()
    })

    it('gives nothing when the picker is cancelled', async () =>
        expect(await pickFiles({ multiple: true })).toEqual([]))

    it('copies a picked file only when it is read, and reads ranges up to its end', async () => {
        jest.mocked(pick).mockResolvedValueOnce([
            {
                uri: 'content://downloads/1',
                name: 'big.kmz',
                size: LARGE.length,
            },
        ] as never)
        jest.mocked(keepLocalCopy).mockResolvedValueOnce([
            {
                status: 'success',
                sourceUri: '',
                localUri: 'file:///caches/a%20b',
            },
        ])
        await disk.write('/caches/a b', LARGE)
        const [file] = await pickFiles({ multiple: false })
        expect(keepLocalCopy).not.toHaveBeenCalled()
        expect(
            same(await file.read(100_000, 999_999), LARGE.subarray(100_000)),
        ).toBe(true)
        expect(await file.read(LARGE.length)).toHaveLength(0)
    })

    it('on an iPhone, keeps every picked file at once, and one that fails does not cost the others', async () => {
        const names = ['a', 'gone', 'b']
        jest.mocked(pick).mockResolvedValueOnce(
            names.map(name => ({
                uri: `file:///inbox/${name}`,
                name,
                size: 1,
            })) as never,
        )
        await disk.write('/inbox/a', Uint8Array.of(1))
        await disk.write('/inbox/b', Uint8Array.of(2))
        jest.mocked(keepLocalCopy).mockImplementation(
            async ({ files: [{ uri }] }) => {
                const bytes = disk.peek(uri.slice('file://'.length))
                if (!bytes)
                    return [
                        {
                            status: 'error',
                            sourceUri: uri,
                            copyError: 'No such file',
                        },
                    ]
                await disk.write(`/caches/${bytes[0]}`, bytes)
                return [
                    {
                        status: 'success',
                        sourceUri: uri,
                        localUri: `file:///caches/${bytes[0]}`,
                    },
                ]
            },
        )
        const [a, gone, b] = await pickFiles({ multiple: true })
        await disk.remove('/inbox/a')
        await disk.remove('/inbox/b')
        expect([...(await a.read()), ...(await b.read())]).toEqual([1, 2])
        await expect(gone.read()).rejects.toThrow('No such file')
    })

    it('shares a copy from the cache, whatever its name holds', async () => {
        await shareFile({
            name: '../mý #1.igc',
            mimeType: 'text/plain',
            bytes: LARGE,
        })
        expect(Share.open).toHaveBeenCalledWith(
            expect.objectContaining({
                url: 'file:///caches/shared/.._my_1.igc',
            }),
        )
        expect(same(disk.peek('/caches/shared/.._my_1.igc'), LARGE)).toBe(true)
    })

    it('shares a file that is made in pieces, in place of the last of that name', async () => {
        for (let count = 0; count < 2; count++)
            await shareFile({
                name: 'book.zip',
                mimeType: 'application/zip',
                writeTo: async write => {
                    await write(LARGE.subarray(0, 70_000))
                    await write(LARGE.subarray(70_000))
                },
            })
        expect(same(disk.peek('/caches/shared/book.zip'), LARGE)).toBe(true)
    })
})

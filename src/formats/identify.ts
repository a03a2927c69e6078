import type { InputFile } from '@vario/types/files'
import type { JobRunner } from '@vario/engine/job'
import { MANIFEST_PATH } from './backup'
import { decodeText } from './text'
import { sideOfTile } from './hgt/decode'
import { fileOfBytes, readWhole } from './pieces'
import { isZip, openZip } from './zip/read'

/** `data` is airspace, waypoints or obstacles, which only reading tells apart; any unknown text is taken for it. */
export type FileKind =
    'data' | 'terrain' | 'flight' | 'tones' | 'sentences' | 'backup'

export interface KnownFile {
    kind: FileKind
    file: InputFile
}

/** Enough to get past any header. */
const HEAD_BYTES = 16_384
/** A zip inside a zip is held in memory. One of a 1 arc second GeoTIFF is about 50 MB. */
const INNER_ZIP_LIMIT_MB = 200
const MAX_NESTING = 2

const SAVE_AS_CSV = 'a spreadsheet; save it as CSV, and import that'
const SAVE_AS_TEXT = 'save it as plain text, and import that'

/** What pilots pick by mistake, by how it begins. */
const STRANGERS: [RegExp, string][] = [
    [/^\{\\rtf/, `a formatted text (RTF); ${SAVE_AS_TEXT}`],
    [/^%PDF-/, 'a PDF document, which cannot be imported'],
    [
        /^\xd0\xcf.\xe0/,
        `an Excel or Word file; save it as CSV or plain text, and import that`,
    ],
    [/^(\x89PNG|\xff\xd8\xff|GIF8)/, 'a picture, which cannot be imported'],
    [
        /^(7z\xbc\xaf|Rar!|[^]{257}ustar)/,
        'a 7z, RAR or tar archive; unpack it, and import the files inside',
    ],
]

/** Documents that are zips, by a file that they hold. */
const ZIPPED_STRANGERS: [RegExp, string][] = [
    [/^xl\/workbook\./, SAVE_AS_CSV],
    [/^word\/document\./, `a Word document; ${SAVE_AS_TEXT}`],
    [
        /^(content\.xml|Index\/Document\.iwa)$/,
        'an office document; save it as CSV or plain text, and import that',
    ],
]

const BY_CONTENT: [RegExp, FileKind][] = [
    [/^(H[FOPS]DTE|B\d{13}[NS])/im, 'flight'],
    [/^[ \t]*tone *=/im, 'tones'],
    [/^\s*\{[^]*"freq"/, 'tones'],
    [/^(\$(LK8EX1|LXWP0|XCTRC|POV),|PRS [\dA-F]{4})/m, 'sentences'],
]

/** The masks and previews that come with a Copernicus, ALOS or ASTER tile. */
const TERRAIN_MASK = /_(EDM|FLM|HEM|WBM|QL|MSK|STK|NUM)\.tiff?$/i
export const isTerrainMask = (name: string): boolean => TERRAIN_MASK.test(name)

/** In a zip, names decide, so that pictures and licences are not unpacked. */
const BY_NAME: [RegExp, FileKind | null][] = [
    [/^(read ?me|licen[cs]e|copying|lisez)/i, null],
    [TERRAIN_MASK, null],
    [/\.(hgt|hgt\.gz|tiff?)$/i, 'terrain'],
    [/\.igc$/i, 'flight'],
    [/\.(txt|air|openair|oa|cup|wpt|gpx|kml|dat|xctsk|csv)$/i, 'data'],
]
const ARCHIVE_NAME = /\.(zip|kmz|cupx)$/i
/** These hold one file that matters, under a name that says nothing. */
const WRAPPER_NAME = /\.(kmz|cupx)$/i
const WRAPPED_NAME = /^(doc\.kml|points\.cup)$/i

const firstMatch = <Value>(
    table: [RegExp, Value][],
    text: string,
): Value | undefined => table.find(([pattern]) => pattern.test(text))?.[1]

export const isTiff = (head: Uint8Array): boolean =>
    /^(II[*+]\0|MM\0[*+])/.test(String.fromCharCode(...head.subarray(0, 4)))

const kindOfPlain = (file: InputFile, head: Uint8Array): FileKind => {
    if (sideOfTile(file.size) || isTiff(head)) return 'terrain'
    const stranger = firstMatch(
        STRANGERS,
        String.fromCharCode(...head.subarray(0, 300)),
    )
    if (stranger) throw new Error(`it is ${stranger}`)
    return (
        firstMatch(BY_CONTENT, decodeText(head)) ??
        (/\.(hgt(\.gz|\.zip)?|tiff?)$/i.test(file.name) ? 'terrain' : 'data')
    )
}

/** Gives each inner zip random access, and keeps only the one in use in memory. */
const oneAtATime = (run: JobRunner): ((entry: InputFile) => InputFile) => {
    let held: { entry: InputFile; file: Promise<InputFile> } | undefined
    return entry => {
        if (entry.size > INNER_ZIP_LIMIT_MB * 1e6)
            throw new Error(
                `the archive holds ${entry.name}, which is over the limit of ${INNER_ZIP_LIMIT_MB} MB for a zip inside a zip; unpack it first`,
            )
        const load = async (): Promise<InputFile> =>
            fileOfBytes(entry.name, await readWhole(entry, { run }))
        return {
            name: entry.name,
            size: entry.size,
            read: async (start, end) => {
                if (held?.entry !== entry) held = { entry, file: load() }
                return (await held.file).read(start, end)
            },
        }
    }
}

const filesInZip = async (
    archive: InputFile,
    run: JobRunner,
    nesting: number,
): Promise<KnownFile[]> => {
    const entries = await openZip(archive, run)
    for (const { path } of entries) {
        const stranger = firstMatch(ZIPPED_STRANGERS, path)
        if (stranger) throw new Error(`it is ${stranger}`)
    }
    if (entries.some(({ name }) => name === MANIFEST_PATH))
        return [{ kind: 'backup', file: archive }]
    const wrapped =
        entries.find(({ name }) => WRAPPED_NAME.test(name)) ??
        (WRAPPER_NAME.test(archive.name) &&
            entries.find(({ name }) => /\.(kml|cup)$/i.test(name)))
    if (wrapped)
        return [{ kind: 'data', file: { ...wrapped, name: archive.name } }]

    const inMemory = oneAtATime(run)
    const found: KnownFile[] = []
    for (const entry of entries) {
        const kind = firstMatch(BY_NAME, entry.name)
        if (kind) found.push({ kind, file: entry })
        else if (ARCHIVE_NAME.test(entry.name) && nesting < MAX_NESTING)
            found.push(...(await filesInZip(inMemory(entry), run, nesting + 1)))
        // A file by itself is what was meant, whatever it is called.
        else if (kind === undefined && entries.length === 1)
            found.push({ kind: 'data', file: entry })
    }
    return found
}

/** What a picked file is, by its content; for a zip, each file in it that the app can read. Throws for one that it cannot. */
export const identify = async (
    file: InputFile,
    run: JobRunner,
): Promise<KnownFile[]> => {
    if (file.size === 0) throw new Error('it is empty')
    const head = await file.read(0, Math.min(file.size, HEAD_BYTES))
    // SeeYou heads the two zips of a .cupx file with a block of its own.
    if (!isZip(head) && decodeText(head.subarray(0, 4)) !== 'CUPX')
        return [{ kind: kindOfPlain(file, head), file }]
    const found = await filesInZip(file, run, 0)
    if (found.length === 0)
        throw new Error(
            'the archive holds no airspace, waypoint, obstacle, terrain or IGC file',
        )
    return found
}

/** Flights and tiles come with notes and outlines, which pass for data. */
export const mainKindOf = (found: readonly KnownFile[]): FileKind =>
    found.find(({ kind }) => kind === 'flight')?.kind ??
    found.find(({ kind }) => kind !== 'data')?.kind ??
    'data'

const WHAT_IT_IS: Record<FileKind, string> = {
    data: 'airspace, waypoints or obstacles',
    terrain: 'terrain',
    flight: 'a flight',
    tones: 'a vario sound',
    backup: 'a backup',
    sentences: "an external vario's output",
}

/** The same, for a reader of one kind. */
export const filesOfKind = async (
    kind: FileKind,
    file: InputFile,
    run: JobRunner,
): Promise<InputFile[]> => {
    const found = await identify(file, run)
    const wanted = found.filter(each => each.kind === kind)
    if (wanted.length > 0) return wanted.map(each => each.file)
    // An unknown file is refused by the reader, which can say what it lacks.
    if (found[0].file === file && found[0].kind === 'data') return [file]
    throw new Error(
        found[0].kind === 'data'
            ? `the archive holds no ${WHAT_IT_IS[kind]}`
            : `it holds ${WHAT_IT_IS[found[0].kind]}, not ${WHAT_IT_IS[kind]}`,
    )
}

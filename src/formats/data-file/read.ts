import type { InputFile } from '@vario/types/files'
import { filesOfKind } from '@vario/formats/identify'
import { messageOf } from '@vario/utils/errors'
import { pieceDecoder } from '@vario/formats/text'
import { taskReader } from '@vario/formats/waypoints/xctsk'
import { xmlReader } from './xml'
import type { DataFile, DataKind } from '@vario/types/aero'
import { Findings, type TextReader } from './findings'
import { type Job, atOnce } from '@vario/engine/job'
import { type ReadOptions, readPieces } from '@vario/formats/pieces'
import { UnknownKind, lineFormatReader } from './lines'

const MB = 1_000_000
const TEXT_LIMIT_MB = 50
const OBSTACLE_LIMIT_MB = 1000
/** An obstacle KML may open with a few plain placemarks, which pass for waypoints. */
const LEGEND_BYTES = 50_000

/** About a millisecond's work on the phone's engine. */
const TEXT_STEP_BYTES = 2048

/** Turns a file's bytes into findings, as they arrive. */
class Intake {
    private readonly decode = pieceDecoder()
    private reader: TextReader | null = null
    private isXml = false
    private blank = ''
    private textBytes = 0
    private obstaclesSeen = 0
    private lastObstacleAt = 0

    constructor(
        private readonly findings: Findings,
        private readonly fileBytes: number,
    ) {
        this.checkLimits()
    }

    *end(): Job<void> {
        yield* this.write(this.decode(new Uint8Array(), true))
        if (!this.reader) throw new Error('it is empty')
        this.reader.end()
    }

    *push(bytes: Uint8Array): Job<void> {
        for (let start = 0; start < bytes.length; start += TEXT_STEP_BYTES) {
            const piece = bytes.subarray(start, start + TEXT_STEP_BYTES)
            this.textBytes += piece.length
            yield* this.write(this.decode(piece, false))
            this.checkLimits()
            yield
        }
    }

    private *write(text: string): Job<void> {
        if (text === '') return
        if (this.reader) return yield* this.reader.write(text)
        const start = text.trimStart()
        if (start === '') {
            this.blank += text
            return
        }
        const open =
            start[0] === '<'
                ? xmlReader
                : /^(\{|XCTSK)/.test(start)
                  ? taskReader
                  : lineFormatReader
        this.isXml = open === xmlReader
        this.reader = open(this.findings)
        this.checkLimits()
        yield* this.reader.write(this.blank + text)
    }

    private checkLimits(): void {
        const { kind, obstacles } = this.findings
        if (obstacles.length > this.obstaclesSeen) {
            this.obstaclesSeen = obstacles.length
            this.lastObstacleAt = this.textBytes
        }
        const sizeMb = this.fileBytes / MB
        if (sizeMb <= TEXT_LIMIT_MB) return
        // Only a steady flow of placemarks that are obstacles earns the higher limit.
        const isEarned =
            !this.reader ||
            (this.isXml &&
                (kind !== 'waypoints' || this.textBytes < LEGEND_BYTES) &&
                (this.textBytes - this.lastObstacleAt) / MB <= TEXT_LIMIT_MB)
        if (!isEarned || sizeMb > OBSTACLE_LIMIT_MB)
            throw new Error(
                `it is ${Math.ceil(sizeMb)} MB; the limit is ${TEXT_LIMIT_MB} MB, or 1 GB for obstacles in KML or KMZ`,
            )
    }
}

const conclude = (findings: Findings, kind: DataKind | null): DataFile => {
    const { airspaces, waypoints, routes, obstacles, problems } = findings
    const count = airspaces.length + waypoints.length + obstacles.length
    if (kind && count > 0)
        return {
            kind,
            count,
            airspaces,
            waypoints,
            routes,
            obstacles,
            problems,
        }
    const [first] = problems
    if (first && (kind || first.message.includes('XML')))
        throw new Error(
            `nothing in it can be read. Line ${first.line}: ${first.message}`,
        )
    throw kind ? new Error(`it holds no ${kind}`) : new UnknownKind()
}

/** Several files of a zip count as one, and a note among them is passed over. */
const readFiles = async (
    files: InputFile[],
    findings: Findings,
    { run, onProgress }: ReadOptions,
): Promise<DataFile> => {
    let kind: DataKind | null = null
    for (const [done, file] of files.entries()) {
        findings.begin(files.length > 1 ? file.name : null)
        const intake = new Intake(findings, file.size)
        try {
            await readPieces(file, piece => intake.push(piece), {
                run,
                onProgress: share =>
                    onProgress?.((done + share) / files.length),
            })
            await run(intake.end())
        } catch (error) {
            if (!(error instanceof UnknownKind)) throw error
        }
        if (kind && findings.kind && findings.kind !== kind)
            throw new Error(
                `the archive holds both ${kind} and ${findings.kind}; unpack it, and give one of them`,
            )
        kind ??= findings.kind
    }
    return conclude(findings, kind)
}

/**
 * Reads an airspace, waypoint or obstacle file, bare or zipped, whichever its content shows it to be.
 * Bad records become problems. It rejects, naming the cause, when nothing can be read.
 */
export const readDataFile = async (
    file: InputFile,
    { run = atOnce, onProgress }: Partial<ReadOptions> = {},
): Promise<DataFile> => {
    try {
        return await readFiles(
            await filesOfKind('data', file, run),
            new Findings(file.name.replace(/\.[^.]*$/, '')),
            { run, onProgress },
        )
    } catch (error) {
        throw new Error(`${file.name}: ${messageOf(error)}`, { cause: error })
    }
}

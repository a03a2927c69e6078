import type { DataFile } from '@vario/types/aero'
import type { InputFile } from '@vario/types/files'
import { messageOf } from '@vario/utils/errors'
import { pieceDecoder } from '@vario/formats/text'
import { taskReader } from '@vario/formats/waypoints/xctsk'
import { xmlReader } from './xml'
import { Findings, type TextReader } from './findings'
import { type Job, finishJob } from '@vario/engine/job'
import { UNKNOWN_KIND, lineFormatReader } from './lines'
import { isZip, kmzUnpacker } from './unzip'

const MB = 1_000_000
const TEXT_LIMIT_MB = 50
const OBSTACLE_LIMIT_MB = 1000
/** An obstacle KMZ may open with a few plain placemarks, which pass for waypoints. */
const LEGEND_BYTES = 50_000

const READ_BYTES = 262_144
/** Each is about a millisecond's work on the phone's engine. */
const TEXT_STEP_BYTES = 2048
const ZIP_STEP_BYTES = 512

export interface ReadOptions {
    /** Runs each stretch of work; by default, at once. */
    run?: <Result>(job: Job<Result>) => Promise<Result>
    /** From 0 to 1. */
    onProgress?: (done: number) => void
}

/** Turns a file's bytes into findings, as they arrive. */
class Intake {
    private readonly decode = pieceDecoder()
    private reader: TextReader | null = null
    private unpack: ReturnType<typeof kmzUnpacker> | null = null
    private blank = ''
    private textBytes = 0
    private obstaclesSeen = 0
    private lastObstacleAt = 0

    constructor(
        private readonly findings: Findings,
        private knownBytes: number,
    ) {
        this.checkLimits()
    }

    *push(bytes: Uint8Array, isFirst: boolean, isLast: boolean): Job<void> {
        if (isFirst && isZip(bytes))
            this.unpack = kmzUnpacker(declared => (this.knownBytes = declared))
        if (!this.unpack) return yield* this.pushText(bytes)
        for (let start = 0; start < bytes.length; start += ZIP_STEP_BYTES) {
            const end = start + ZIP_STEP_BYTES
            const parts = this.unpack(
                bytes.subarray(start, end),
                isLast && end >= bytes.length,
            )
            yield
            for (const part of parts) yield* this.pushText(part)
        }
    }

    *end(): Job<void> {
        yield* this.write(this.decode(new Uint8Array(), true))
        if (!this.reader) throw new Error('it is empty')
        this.reader.end()
    }

    private *pushText(bytes: Uint8Array): Job<void> {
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
        this.reader = open(this.findings)
        yield* this.reader.write(this.blank + text)
    }

    private checkLimits(): void {
        const { kind, obstacles } = this.findings
        if (obstacles.length > this.obstaclesSeen) {
            this.obstaclesSeen = obstacles.length
            this.lastObstacleAt = this.textBytes
        }
        const sizeMb = Math.max(this.knownBytes, this.textBytes) / MB
        const size =
            this.knownBytes >= this.textBytes
                ? `it is ${Math.ceil(sizeMb)} MB`
                : 'it unpacks to too much'
        if (sizeMb > OBSTACLE_LIMIT_MB)
            throw new Error(
                `${size}; the limit is 1 GB for an obstacle file, and ${TEXT_LIMIT_MB} MB for others`,
            )
        // Only a steady flow of obstacles earns the higher limit.
        const ordinaryMb =
            kind === null ||
            kind === 'obstacles' ||
            (this.unpack && this.textBytes < LEGEND_BYTES)
                ? (this.textBytes - this.lastObstacleAt) / MB
                : sizeMb
        if (ordinaryMb > TEXT_LIMIT_MB)
            throw new Error(
                `${size}; the limit for an airspace or waypoint file is ${TEXT_LIMIT_MB} MB`,
            )
    }
}

const conclude = (findings: Findings): DataFile => {
    const { kind, airspaces, waypoints, routes, obstacles, problems } = findings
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
    throw new Error(kind ? `it holds no ${kind}` : UNKNOWN_KIND)
}

/**
 * Reads an airspace, waypoint or obstacle file, whichever its content shows it to be.
 * Bad records become problems. It rejects, naming the cause, when nothing can be read.
 */
export const readDataFile = async (
    file: InputFile,
    { run = async job => finishJob(job), onProgress }: ReadOptions = {},
): Promise<DataFile> => {
    const findings = new Findings(file.name.replace(/\.[^.]*$/, ''))
    try {
        const intake = new Intake(findings, file.size)
        for (let start = 0; start < file.size; start += READ_BYTES) {
            const end = Math.min(file.size, start + READ_BYTES)
            await run(
                intake.push(
                    await file.read(start, end),
                    start === 0,
                    end === file.size,
                ),
            )
            onProgress?.(end / file.size)
        }
        await run(intake.end())
        return conclude(findings)
    } catch (error) {
        throw new Error(`${file.name}: ${messageOf(error)}`)
    }
}

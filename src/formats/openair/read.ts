import type { LatLon } from '@vario/types/geo'
import type { Vertex } from '@vario/types/aero'
import { decimal } from '@vario/formats/data-file/values'
import {
    BadRecord,
    type Findings,
    type LineFormat,
    type LineReader,
    quoted,
} from '@vario/formats/data-file/findings'
import { Block, commitBlock } from './block'
import {
    arc,
    arcBetween,
    corridor,
    readCoordinate,
    readMiles,
    vertexAt,
} from './geometry'

/** Some twenty national files' worth. A short line can ask for hundreds of vertices, so file size alone bounds nothing. */
const MAX_CURVE_VERTICES = 5_000_000

const RECORD = /^(?:(V)\s*(?=[A-Z]\s*=)|([A-Z]{2})(?![A-Z])[!:]?\s*)/i
/** Frequencies and label positions. */
const IGNORED = /^[AT][A-Z]$/
const MAX_BLOCK_NOTES = 100

class OpenAirReader implements LineReader {
    private block: Block | null = null
    /** It lasts from one airspace to the next, as WinPilot's own sample expects. */
    private centre: LatLon | null = null
    private inTerrain = false
    private curveVertices = 0

    constructor(private readonly findings: Findings) {}

    line(raw: string, line: number): void {
        const comment = raw.indexOf('*')
        const text = (comment < 0 ? raw : raw.slice(0, comment)).trim()
        if (text === '') return
        const record = RECORD.exec(text)
        const tag = record ? (record[1] ?? record[2]).toUpperCase() : ''
        const value = record ? text.slice(record[0].length) : text
        switch (tag) {
            case 'DP':
            case 'DB':
            case 'DA':
            case 'DC':
            case 'DY':
            case 'V':
                if (!this.inTerrain) this.shapeLine(tag, value, line)
                return
            case 'AC':
                this.blockFor(
                    line,
                    block => block.icaoClass !== undefined || block.hasGeometry,
                ).icaoClass = value.toUpperCase()
                return
            case 'AY':
                this.blockFor(
                    line,
                    block => block.hasGeometry && block.type !== '',
                ).type = value.toUpperCase()
                return
            case 'AN':
                this.blockFor(
                    line,
                    block => block.hasGeometry && block.name !== undefined,
                ).name = value
                return
            case 'AL':
                this.blockFor(
                    line,
                    block => block.hasGeometry && block.floors.length > 0,
                ).floors.push({ text: value, line })
                return
            case 'AH':
                this.blockFor(
                    line,
                    block => block.hasGeometry && block.ceilings.length > 0,
                ).ceilings.push({ text: value, line })
                return
            case 'AA':
                this.block?.times.push({ text: value, line })
                return
            case 'SP':
            case 'SB':
                if (this.block) this.block.hasColours = true
                return
            case 'TO':
            case 'TC':
                // The points that follow draw a lake or a road.
                this.inTerrain = !this.block || this.block.hasGeometry
                return
            default:
                // Above the first airspace, it is a title.
                if (
                    this.block &&
                    !IGNORED.test(tag) &&
                    !/^([#;]|\/\/|,+$)/.test(text)
                )
                    this.note(
                        line,
                        `${quoted(text)} is not OpenAir, and is skipped`,
                    )
        }
    }

    end(): void {
        if (this.block) commitBlock(this.block, this.findings)
        this.block = null
    }

    private note(line: number, message: string): void {
        if (this.block && this.block.notes.length < MAX_BLOCK_NOTES)
            this.block.notes.push([line, message])
    }

    /** The block that a line belongs to: a new one if the present one `isFull`, so that a lost AC line merges nothing. */
    private blockFor(line: number, isFull: (block: Block) => boolean): Block {
        if (this.block && isFull(this.block)) this.end()
        this.inTerrain = false
        return (this.block ??= new Block(line))
    }

    private shapeLine(tag: string, value: string, line: number): void {
        const block = (this.block ??= new Block(line))
        try {
            if (tag === 'V') this.setVariable(block, value, line)
            else this.draw(block, tag, value, line)
        } catch (error) {
            if (!(error instanceof BadRecord)) throw error
            block.broken = true
            this.note(line, `left out, since ${error.message}`)
        }
    }

    private coordinate(
        text: string,
        line: number,
    ): ReturnType<typeof readCoordinate> {
        const coordinate = readCoordinate(text)
        if (coordinate.odd)
            this.note(
                line,
                `check ${quoted(text)}: it has three digits for minutes or seconds`,
            )
        return coordinate
    }

    private setVariable(block: Block, assignment: string, line: number): void {
        const value = assignment.slice(assignment.indexOf('=') + 1).trim()
        switch (assignment[0].toUpperCase()) {
            case 'X':
                this.centre = null
                this.centre = this.coordinate(value, line).at
                block.hasOwnCentre = true
                return
            case 'D':
                if (!/^[+-]/.test(value))
                    throw new BadRecord(
                        `the direction ${quoted(value)} is not + or -`,
                    )
                block.clockwise = value[0] === '+'
                return
            case 'W':
                block.airwayWidthM = readMiles(value, 'width')
        }
    }

    private centreFor(block: Block, line: number): LatLon {
        if (!this.centre) throw new BadRecord('no V X= line gives its centre')
        if (!block.hasOwnCentre)
            this.note(
                line,
                'it has no V X= line, so the centre before it is used',
            )
        block.hasOwnCentre = true
        return this.centre
    }

    private counted(curve: Vertex[]): Vertex[] {
        this.curveVertices += curve.length
        if (this.curveVertices > MAX_CURVE_VERTICES)
            throw new Error(
                `its arcs and circles need more than ${MAX_CURVE_VERTICES / 1e6} million points; split it by region`,
            )
        return curve
    }

    private draw(block: Block, tag: string, value: string, line: number): void {
        block.hasGeometry = true
        if (tag === 'DP') {
            block.outline.push(vertexAt(this.coordinate(value, line).at))
        } else if (tag === 'DC') {
            block.circles.push(
                this.counted(
                    arc(
                        this.centreFor(block, line),
                        true,
                        0,
                        0,
                        readMiles(value, 'radius'),
                    ),
                ),
            )
        } else if (tag === 'DB') {
            const from = this.coordinate(value, line)
            const to = this.coordinate(from.rest, line)
            block.outline.push(
                ...this.counted(
                    arcBetween(
                        this.centreFor(block, line),
                        block.clockwise,
                        from.at,
                        to.at,
                    ),
                ),
            )
        } else if (tag === 'DA') {
            const parts = value.split(/[\s,;]+/)
            if (parts.length !== 3)
                throw new BadRecord(
                    `${quoted(value)} is not a radius and two bearings`,
                )
            const [from, to] = [
                decimal(parts[1], 'bearing'),
                decimal(parts[2], 'bearing'),
            ]
            if (Math.abs(from) > 360 || Math.abs(to) > 360)
                throw new BadRecord(
                    `${quoted(value)} has a bearing beyond 360°`,
                )
            block.outline.push(
                ...this.counted(
                    arc(
                        this.centreFor(block, line),
                        block.clockwise,
                        from,
                        to,
                        readMiles(parts[0], 'radius'),
                    ),
                ),
            )
        } else {
            const { at } = this.coordinate(value, line)
            if (!block.airwayWidthM)
                throw new BadRecord(
                    'no V W= line gives the width of its airway',
                )
            if (block.airwayEnd)
                block.airwayLegs.push(
                    this.counted(
                        corridor(block.airwayEnd, at, block.airwayWidthM),
                    ),
                )
            block.airwayEnd = at
        }
    }
}

const TELLING_LINE =
    /^\s*(AC\s+\w{1,12}\s*(\*|$)|D[PBY]\s*\d+[:.]\d|V\s+X\s*=)/i

export const OPENAIR: LineFormat = {
    kind: 'airspace',
    hasHeader: false,
    open: (text, findings) =>
        TELLING_LINE.test(text) ? new OpenAirReader(findings) : null,
}

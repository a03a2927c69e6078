import type { LatLon } from '@vario/types/geo'
import { corridor } from './geometry'
import { readPeriod } from './times'
import type { Airspace, Period, Vertex } from '@vario/types/aero'
import { type Findings, quoted } from '@vario/formats/data-file/findings'
import { type Limit, SURFACE, UNLIMITED, readLimit } from './limit'

interface LimitLine {
    text: string
    line: number
}

/** The lines of one airspace, gathered. */
export class Block {
    /** Undefined without an AC line. */
    icaoClass?: string
    type = ''
    name?: string
    readonly floors: LimitLine[] = []
    readonly ceilings: LimitLine[] = []
    readonly times: LimitLine[] = []
    readonly outline: Vertex[] = []
    readonly circles: Vertex[][] = []
    readonly airwayLegs: Vertex[][] = []
    airwayEnd?: LatLon
    airwayWidthM?: number
    clockwise = true
    hasOwnCentre = false
    hasGeometry = false
    hasColours = false
    /** A line of its shape could not be read, so the shape would be wrong. */
    broken = false
    readonly notes: [line: number, message: string][] = []

    constructor(readonly line: number) {}
}

/** These only say what a controlled airspace is for, so its class says more. */
const PLAIN_TYPES = ['TMA', 'CTA', 'AWY', 'FIR', 'UIR', 'UTA', 'LTA', 'NONE']
const TYPE_NAMES = new Map([
    ['PROHIBITED', 'P'],
    ['RESTRICTED', 'R'],
    ['DANGER', 'Q'],
])

/** OpenAir 2 splits class and type. The stricter names it, so that switching class G off never hides a prohibited area. */
const classOf = ({ icaoClass = '', type }: Block): string => {
    const own = TYPE_NAMES.get(icaoClass) ?? (icaoClass || 'UNC')
    const kind = TYPE_NAMES.get(type) ?? type
    if (kind === '' || kind === 'NONE') return own
    if (own.startsWith('UNC') || kind === 'P' || kind === 'R') return kind
    return /^[EFG]$/.test(own) && !PLAIN_TYPES.includes(kind) ? kind : own
}

const limitOf = (
    block: Block,
    which: 'floor' | 'ceiling',
): Limit & { text: string } => {
    const isFloor = which === 'floor'
    const lines = isFloor ? block.floors : block.ceilings
    const texts = [...new Set(lines.map(({ text }) => text))].slice(0, 3)
    const limit = texts.length === 1 ? readLimit(texts[0]) : null
    const text = texts.join(' or ') || '?'
    if (limit && limit !== (isFloor ? UNLIMITED : SURFACE))
        return { ...limit, text }
    const fault =
        texts.length === 0
            ? 'is missing'
            : `${quoted(text)} is not ${texts.length > 1 ? 'one' : 'a'} height`
    block.notes.push([
        lines[lines.length - 1]?.line ?? block.line,
        `the ${which} ${fault}, so it counts as ${isFloor ? 'the ground' : 'unlimited'}`,
    ])
    return { ...(isFloor ? SURFACE : UNLIMITED), text }
}

/** One line that cannot be read might name any hour, so the airspace is then always active. */
const timesOf = ({ times, notes }: Block): Pick<Airspace, 'activeTimes'> => {
    const activeTimes: Period[] = []
    for (const { text, line } of times) {
        const period = readPeriod(text)
        if (!period) {
            notes.push([
                line,
                `${quoted(text)} is not a period in UTC, so it counts as always active`,
            ])
            return {}
        }
        activeTimes.push(period)
    }
    return times.length > 0 ? { activeTimes } : {}
}

/** Files for free flight give cables and aerobatic axes as two points. */
const LINE_WIDTH_M = 10

/** The outline, or a narrow strip if it is only a line. */
const outlineShapes = ({ outline, line, notes }: Block): Vertex[][] => {
    const differ = (a: Vertex, b: Vertex): boolean =>
        a[0] !== b[0] || a[1] !== b[1]
    const [first] = outline
    const second = outline.find(vertex => differ(vertex, first))
    if (!second) return []
    if (outline.some(vertex => differ(vertex, first) && differ(vertex, second)))
        return [outline]
    notes.push([line, 'it has only two points, so it is loaded as a line'])
    return [
        corridor(
            { lat: first[0], lon: first[1] },
            { lat: second[0], lon: second[1] },
            LINE_WIDTH_M,
        ),
    ]
}

const shapesOf = (block: Block): Vertex[][] => {
    if (block.broken) return []
    const shapes = [...outlineShapes(block), ...block.circles]
    if (shapes.length > 1)
        block.notes.push([
            block.line,
            `it has ${shapes.length} shapes, and each is loaded as an airspace`,
        ])
    else if (shapes.length + block.airwayLegs.length === 0)
        block.notes.push([block.line, 'left out, since it has no shape'])
    return [...shapes, ...block.airwayLegs]
}

/** Adds a finished block's airspace and problems to the findings. */
export const commitBlock = (block: Block, findings: Findings): void => {
    if (
        block.hasColours &&
        !block.name &&
        block.floors.length + block.ceilings.length === 0 &&
        block.outline.length === 0
    )
        return findings.note(
            block.line,
            'Left out: this block only sets colours',
        )
    const name = block.name || `Unnamed airspace (line ${block.line})`
    const shapes = shapesOf(block)
    if (shapes.length > 0) {
        if (block.icaoClass === undefined)
            block.notes.push([
                block.line,
                'it has no AC line, so its class is unknown',
            ])
        let floor = limitOf(block, 'floor')
        let ceiling = limitOf(block, 'ceiling')
        // Pressure moves a flight level by a few hundred metres at most; ground only raises an AGL limit.
        const slackM =
            floor.ref === ceiling.ref
                ? 0
                : ceiling.ref === 'AGL'
                  ? Infinity
                  : 300
        if (floor.metres > ceiling.metres + slackM) {
            block.notes.push([
                block.floors[0]?.line ?? block.line,
                'its floor is above its ceiling, so it counts from the ground up, unlimited',
            ])
            floor = { ...floor, ...SURFACE }
            ceiling = { ...ceiling, ...UNLIMITED }
        }
        const times = timesOf(block)
        for (const polygon of shapes) {
            findings.airspaces.push({
                id: `a${findings.airspaces.length + 1}`,
                name,
                class: classOf(block),
                floorM: floor.metres,
                floorRef: floor.ref,
                ceilingM: ceiling.metres,
                ceilingRef: ceiling.ref,
                floorText: floor.text,
                ceilingText: ceiling.text,
                ...times,
                polygon,
            })
        }
    }
    for (const [line, message] of block.notes)
        findings.note(line, `${name}: ${message}`)
}

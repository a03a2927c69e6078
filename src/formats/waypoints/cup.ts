import type { Waypoint } from '@vario/types/aero'
import { distanceM } from '@vario/engine/geo/sphere'
import {
    BadRecord,
    type Findings,
    type LineFormat,
    type LineReader,
    quoted,
} from '@vario/formats/data-file/findings'
import {
    NumberHabits,
    isAmbiguousHeight,
} from '@vario/formats/data-file/thousands'
import {
    POSITION_HEADINGS,
    type Table,
    heightCell,
    requireWidth,
    rowReader,
    tableHeadedBy,
} from '@vario/formats/data-file/table'
import { WaypointCollector, withRadius } from './collect'
import {
    decimal,
    packedDegrees,
    position,
} from '@vario/formats/data-file/values'
import { kindOfCupStyle, kindOfSymbol } from './kinds'

const HEADINGS = {
    ...POSITION_HEADINGS,
    name: /^(name|title|waypoint)$/,
    code: /^code$/,
    elev: /^(ele|elev|elevation|alt|altitude|height)(a?msl)?(m|ft|feet)?$/,
    style: /^(style|type|kind)$/,
    desc: /^desc(ription)?$/,
}
type CupTable = Table<keyof typeof HEADINGS>

const USUAL_COLUMNS: CupTable['columns'] = {
    name: 0,
    code: 1,
    lat: 3,
    lon: 4,
    elev: 5,
    style: 6,
    desc: -1,
}
const TASK_SETTING = /^(options$|starts\s*=|point\s*=)/i
const ZONE = /^obszone\s*=\s*(\d+)$/i
const RADIUS = /^r1\s*=\s*([\d.]+)\s*(m|km|nm|ml|)$/i
const METRES_IN: Record<string, number> = { km: 1000, nm: 1852, ml: 1609.344 }
/** A name that more points share than this identifies none of them. */
const MAX_NAMESAKES = 50

/** `4621.379N`, or plain degrees as a spreadsheet has them. */
const readAngle = (
    text: string | undefined,
    hemispheres: string,
    what: string,
): number => {
    const match = /^([\d.,]+) ?([NSEW])$/i.exec(text ?? '')
    if (!match) return decimal(text, what)
    if (!hemispheres.includes(match[2].toUpperCase()))
        throw new BadRecord(`${quoted(match[0])} is not a ${what}`)
    // Without its leading zeros, 00617.233E would pass for degrees.
    const whole = match[1].search(/[.,]|$/)
    if (whole <= 3 && /[.,]\d{3}$/.test(match[1]))
        throw new BadRecord(
            `the ${what} ${quoted(match[0])} may be degrees or minutes; write it as 00617.233E`,
        )
    return packedDegrees(match[2], match[1])
}

const cupReader = (table: CupTable, findings: Findings): LineReader => {
    const { delimiter, columns } = table
    const collector = new WaypointCollector(findings)
    const byName = new Map<string, Waypoint[]>()
    const habits = new NumberHabits(delimiter)
    const undecided: { waypoint: Waypoint; line: number; height: string }[] = []
    let inTasks = false
    /** By their place in the task's row, where an unused take-off leaves a gap. */
    let task: { title: string; points: (Waypoint | null)[] } | null = null

    const index = (key: string, waypoint: Waypoint): void => {
        const namesakes = byName.get(key) ?? []
        if (namesakes.length < MAX_NAMESAKES)
            byName.set(key, [...namesakes, waypoint])
    }

    const readWaypoint = (cells: string[], line: number): void => {
        const name = cells[columns.name] || cells[columns.code]
        const code = cells[columns.code] === name ? '' : cells[columns.code]
        // A CUP position has a letter, and its rows may well outgrow an old header.
        if (/^[+-]?\d+$/.test(cells[columns.lat] ?? ''))
            requireWidth(table, cells)
        const height = heightCell(table, cells, columns.elev) ?? ''
        const isAmbiguous = isAmbiguousHeight(height)
        const style = cells[columns.style] ?? ''
        const waypoint = collector.add({
            line,
            name,
            at: position(
                readAngle(cells[columns.lat], 'NS', 'latitude'),
                readAngle(cells[columns.lon], 'EW', 'longitude'),
            ),
            elevation: isAmbiguous ? '' : height,
            description: `${code ?? ''} ${cells[columns.desc] ?? ''}`,
            kind: kindOfCupStyle(style) ?? kindOfSymbol(style),
            marksLandings: style !== '',
        })
        habits.seeDegrees(cells[columns.lat])
        if (isAmbiguous) undecided.push({ waypoint, line, height })
        else habits.seeHeight(height)
        if (name) index(name.toLowerCase(), waypoint)
        if (code) index(`code:${code.toLowerCase()}`, waypoint)
    }

    const endWaypoints = (): void => {
        inTasks = true
        for (const { waypoint, line, height } of undecided.splice(0)) {
            const plain = habits.resolve(height)
            collector.setElevation(waypoint, line, plain ?? height, !plain)
        }
    }

    const endTask = (): void => {
        if (task)
            collector.addRoute(
                task.title,
                task.points.filter(point => point !== null),
            )
        task = null
    }

    const readTask = ([title, ...names]: string[]): void => {
        endTask()
        const choices = names.map(name => {
            if (name === '' || name === '???') return []
            const key = name.toLowerCase()
            const found = byName.get(key) ?? byName.get(`code:${key}`)
            if (!found)
                throw new BadRecord(
                    `the task ${quoted(title)} names ${quoted(name)}, which is not among the waypoints`,
                )
            return found
        })
        // Of several points with one name, the task means the one near its others.
        const [anchor] =
            choices.find(found => found.length === 1) ?? choices.flat()
        if (!anchor)
            throw new BadRecord(`the task ${quoted(title)} has no waypoints`)
        const nearer = (best: Waypoint | null, each: Waypoint): Waypoint =>
            best && distanceM(anchor, best) <= distanceM(anchor, each)
                ? best
                : each
        task = {
            title,
            points: choices.map(found => found.reduce(nearer, null)),
        }
    }

    /** Zone 0 is the start, which follows the take-off. */
    const readZone = (zone: number, cells: string[]): void => {
        const point = task?.points[zone + 1]
        const radius = cells.map(cell => RADIUS.exec(cell)).find(Boolean)
        if (task && point && radius)
            task.points[zone + 1] = withRadius(
                point,
                Math.round(
                    +radius[1] * (METRES_IN[radius[2].toLowerCase()] ?? 1),
                ),
            )
    }

    const rows = rowReader(delimiter, findings, (cells, line) => {
        const zone = inTasks && ZONE.exec(cells[0])
        if (/^-+ ?related tasks/i.test(cells[0])) endWaypoints()
        else if (!inTasks) readWaypoint(cells, line)
        else if (zone) readZone(Number(zone[1]), cells)
        else if (!TASK_SETTING.test(cells[0])) readTask(cells)
    })
    return {
        line: rows.line,
        end: () => {
            rows.end()
            endWaypoints()
            endTask()
        },
    }
}

export const CUP_FORMATS: LineFormat[] = [
    {
        kind: 'waypoints',
        hasHeader: true,
        open: (text: string, findings: Findings): LineReader | null => {
            const table = tableHeadedBy(text, HEADINGS)
            if (!table) return null
            if (table.columns.name < 0 && table.columns.code < 0)
                throw new Error(
                    'its header has neither a name column for waypoints nor a heightAglM column for obstacles',
                )
            return cupReader(table, findings)
        },
    },
    {
        kind: 'waypoints',
        hasHeader: false,
        open: (text: string, findings: Findings): LineReader | null => {
            const delimiter =
                /\d{4}\.\d{1,6}[NS]"? *([,;\t]) *"?\d{5}\.\d+[EW]/i.exec(
                    text,
                )?.[1]
            return delimiter
                ? cupReader(
                      { delimiter, headings: [], columns: USUAL_COLUMNS },
                      findings,
                  )
                : null
        },
    },
]

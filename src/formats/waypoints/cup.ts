import type { Waypoint } from '@vario/types/aero'
import { WaypointCollector } from './collect'
import { distanceM } from '@vario/engine/geo/sphere'
import {
    BadRecord,
    type Findings,
    type LineFormat,
    type LineReader,
    quoted,
} from '@vario/formats/data-file/findings'
import {
    POSITION_HEADINGS,
    type Table,
    heightCell,
    requireWidth,
    rowReader,
    tableHeadedBy,
} from '@vario/formats/data-file/table'
import {
    decimal,
    packedDegrees,
    position,
} from '@vario/formats/data-file/values'

const HEADINGS = {
    ...POSITION_HEADINGS,
    name: /^(name|title|waypoint)$/,
    code: /^code$/,
    elev: /^(ele|elev|elevation|alt|altitude|height)(a?msl)?(m|ft|feet)?$/,
    desc: /^desc(ription)?$/,
}
type CupTable = Table<keyof typeof HEADINGS>

const USUAL_COLUMNS: CupTable['columns'] = {
    name: 0,
    code: 1,
    lat: 3,
    lon: 4,
    elev: 5,
    desc: -1,
}
const TASK_SETTING = /^(options$|obszone\s*=|starts\s*=|point\s*=)/i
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
    let inTasks = false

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
        const waypoint = collector.add({
            line,
            name,
            at: position(
                readAngle(cells[columns.lat], 'NS', 'latitude'),
                readAngle(cells[columns.lon], 'EW', 'longitude'),
            ),
            elevation: heightCell(table, cells, columns.elev),
            commaDecimals: delimiter === ';',
            description: `${code ?? ''} ${cells[columns.desc] ?? ''}`,
        })
        if (name) index(name.toLowerCase(), waypoint)
        if (code) index(`code:${code.toLowerCase()}`, waypoint)
    }

    const readTask = ([title, ...names]: string[]): void => {
        const choices = names
            .filter(name => name !== '' && name !== '???')
            .map(name => {
                const key = name.toLowerCase()
                const found = byName.get(key) ?? byName.get(`code:${key}`)
                if (!found)
                    throw new BadRecord(
                        `the task ${quoted(title)} names ${quoted(name)}, which is not among the waypoints`,
                    )
                return found
            })
        if (choices.length === 0)
            throw new BadRecord(`the task ${quoted(title)} has no waypoints`)
        // Of several points with one name, the task means the one near its others.
        const [anchor] = choices.find(found => found.length === 1) ?? choices[0]
        collector.addRoute(
            title,
            choices.map(found =>
                found.reduce((best, each) =>
                    distanceM(anchor, each) < distanceM(anchor, best)
                        ? each
                        : best,
                ),
            ),
        )
    }

    return rowReader(delimiter, findings, (cells, line) => {
        if (/^-+ ?related tasks/i.test(cells[0])) inTasks = true
        else if (!inTasks) readWaypoint(cells, line)
        else if (!TASK_SETTING.test(cells[0])) readTask(cells)
    })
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

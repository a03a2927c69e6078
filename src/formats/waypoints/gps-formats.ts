import type { LatLon } from '@vario/types/geo'
import type { Waypoint } from '@vario/types/aero'
import { cellsOf } from '@vario/formats/data-file/table'
import { toLatLon } from 'utm'
import {
    BadRecord,
    type Findings,
    type LineFormat,
    type LineReader,
    quoted,
} from '@vario/formats/data-file/findings'
import { WaypointCollector, type WaypointRecord } from './collect'
import {
    decimal,
    decimalPosition,
    degrees,
    packedDegrees,
    position,
} from '@vario/formats/data-file/values'
import { kindOfFlags, kindOfSymbol } from './kinds'

type Fields = Omit<WaypointRecord, 'line'>

/** Runs of spaces become one first, so the patterns need not allow for them. */
const fieldsOf = (pattern: RegExp, text: string): string[] => {
    const match = pattern.exec(text.trim().replace(/\s+/g, ' '))
    if (!match) throw new BadRecord(`${quoted(text)} is not a waypoint`)
    return match.slice(1)
}

/** The letter is a band of latitude, not a hemisphere. */
const utmPosition = (
    zone: string,
    band: string,
    east: string,
    north: string,
): LatLon => {
    try {
        const { latitude, longitude } = toLatLon(
            Number(east),
            Number(north),
            Number(zone),
            band.toUpperCase(),
        )
        return position(latitude, longitude)
    } catch {
        throw new BadRecord(
            `${quoted(`${zone}${band} ${east} ${north}`)} is not a UTM position`,
        )
    }
}

/** Another datum would move every point by up to hundreds of metres. */
const requireWgs84 = (datum: string): void => {
    if (!/WGS[ -]?(19)?84|ETRS/i.test(datum))
        throw new Error(
            `its datum is ${quoted(datum.trim())}; save it as WGS 84`,
        )
}

const recordReader = (
    findings: Findings,
    read: (text: string) => Fields | null,
): LineReader => {
    const collector = new WaypointCollector(findings)
    return {
        line: (text, line) => {
            const fields = text.startsWith('*') ? null : read(text)
            if (fields) collector.add({ line, ...fields })
        },
    }
}

/** GpsDump ends an airfield's description with "[A]". */
const described = (text = ''): Pick<Fields, 'description' | 'kind'> =>
    text.endsWith('[A]')
        ? { description: text.slice(0, -3), kind: 'landing' }
        : { description: text }

const GEO =
    /^(.{1,80}?) ([NS]) ?(\d+) (\d+) ([\d.,]+) ([EW]) ?(\d+) (\d+) ([\d.,]+)(?: (\S+))?(.*)$/i
const readGeo = (text: string): Fields => {
    const [
        name,
        ns,
        latD,
        latM,
        latS,
        ew,
        lonD,
        lonM,
        lonS,
        elevation,
        description,
    ] = fieldsOf(GEO, text)
    return {
        name,
        at: position(
            degrees(ns, +latD, +latM, decimal(latS, 'latitude')),
            degrees(ew, +lonD, +lonM, decimal(lonS, 'longitude')),
        ),
        elevation,
        ...described(description),
    }
}

const UTM =
    /^(.{1,80}?) (\d\d?)([A-Z]) (\d{6,7}(?:\.\d+)?) (\d+(?:\.\d+)?)(?: (\S+)(.*))?$/i
const readUtm = (text: string, pattern = UTM): Fields => {
    const [name, zone, band, east, north, elevation, description] = fieldsOf(
        pattern,
        text,
    )
    return {
        name,
        at: utmPosition(zone, band, east, north),
        elevation,
        ...described(description),
    }
}

const oziReader = (findings: Findings): LineReader => {
    let hasDatum = false
    let headerLinesLeft = 2
    return recordReader(findings, text => {
        if (!hasDatum) {
            requireWgs84(text)
            hasDatum = true
            return null
        }
        // The two reserved lines may hold anything, or be blank.
        const cells = text
            .split(
                text.includes(';') && !/^[^;]*,[^;]*,/.test(text) ? ';' : ',',
            )
            .map(cell => cell.trim())
        if (headerLinesLeft-- > 0 && (cells.length < 4 || !/\d/.test(cells[2])))
            return null
        const feet = cells[14] ?? ''
        return {
            name: cells[1],
            at: decimalPosition(cells[2], cells[3]),
            elevation: feet && `${feet}ft`,
            description: cells[10],
        }
    })
}

const datAngle = (text: string | undefined, pattern: RegExp): number => {
    const [whole, minutes, seconds = '0', hemisphere] = fieldsOf(
        pattern,
        text ?? '',
    )
    return degrees(hemisphere, +whole, +minutes, +seconds)
}
const DAT_ANGLE = '^(\\d+):(\\d+(?:\\.\\d+)?)(?::(\\d+(?:\\.\\d+)?))? ?'
const DAT_LAT = new RegExp(`${DAT_ANGLE}([NS])$`, 'i')
const DAT_LON = new RegExp(`${DAT_ANGLE}([EW])$`, 'i')
const readDat = (text: string, delimiter: string): Fields => {
    const [, lat, lon, elevation, flags = '', name, ...comment] = cellsOf(
        text,
        delimiter,
    )
    if (!lon) throw new BadRecord(`${quoted(text)} is not a waypoint`)
    return {
        name,
        at: position(datAngle(lat, DAT_LAT), datAngle(lon, DAT_LON)),
        elevation,
        description: comment.join(', '),
        kind: kindOfFlags(flags),
        marksLandings: true,
    }
}

/** Date, time, altitude and description. */
const W_TAIL = '(?: \\S+ \\d+:\\S+(?: (\\S+)(.*))?)?$'
/** The degree sign comes in several encodings, or not at all. */
const W_DEGREES = new RegExp(
    `^W (.{1,80}?) A ([\\d.]+)[^\\d\\s.]{0,3}([NS]) ([\\d.]+)[^\\d\\s.]{0,3}([EW])${W_TAIL}`,
)
const W_UTM = new RegExp(
    `^W (.{1,80}?) (\\d\\d?)([A-Z]) (\\d+(?:\\.\\d+)?) (\\d+(?:\\.\\d+)?)${W_TAIL}`,
)
const W_GARMIN = new RegExp(
    `^W (.{1,80}?) ([NS])([\\d.]+) ([EW])([\\d.]+)${W_TAIL}`,
)
const readW = (text: string): Fields => {
    if (/\s[NS]\d[\d.]*\s+[EW]\d/.test(text)) {
        const [name, ns, lat, ew, lon, elevation, rest = ''] = fieldsOf(
            W_GARMIN,
            text,
        )
        return {
            name,
            at: position(packedDegrees(ns, lat), packedDegrees(ew, lon)),
            elevation,
            description: rest.split(/ \d\.\d+e/)[0],
        }
    }
    if (/\sA\s+\d+\./.test(text)) {
        const [name, lat, ns, lon, ew, elevation, description] = fieldsOf(
            W_DEGREES,
            text,
        )
        return {
            name,
            at: position(packedDegrees(ns, lat), packedDegrees(ew, lon)),
            elevation,
            description,
        }
    }
    return readUtm(text, W_UTM)
}

/** CompeGPS, and the Garmin PCX5 that it grew from: a letter heads each line, and `R` heads a route. */
const letteredReader = (findings: Findings): LineReader => {
    const collector = new WaypointCollector(findings)
    let route: { name: string | undefined; points: Waypoint[] } | null = null
    let last: Waypoint | undefined
    const end = (): void => {
        if (route) collector.addRoute(route.name, route.points)
    }
    return {
        line: (text, line) => {
            const datum = /^(?:M +)?G +(.{1,24})/.exec(text)
            if (datum) requireWgs84(datum[1])
            else if (/^R\s/.test(text)) {
                end()
                route = {
                    name: text.includes(',')
                        ? text.split(',')[1]
                        : text.replace(/^R\s+\d*/, ''),
                    points: [],
                }
            } else if (/^W\s/.test(text)) {
                const record = { line, ...readW(text) }
                last = route ? collector.addOnce(record) : collector.add(record)
                route?.points.push(last)
            } else if (/^w\s/.test(text)) {
                const kind = kindOfSymbol(text.slice(2).split(',')[0])
                if (last && kind) last.kind = kind
            } else if (
                findings.waypoints.length > 0 &&
                !/^([A-Za-z](\s|$)|\*)/.test(text)
            ) {
                throw new BadRecord(`${quoted(text)} is not a waypoint`)
            }
        },
        end,
    }
}

const format = (
    telling: RegExp,
    hasHeader: boolean,
    open: (findings: Findings, match: RegExpExecArray) => LineReader,
): LineFormat => ({
    kind: 'waypoints',
    hasHeader,
    open: (text, findings) => {
        const match = telling.exec(text)
        return match && open(findings, match)
    },
})

export const GPS_FORMATS: LineFormat[] = [
    format(/^\$FormatGEO/i, true, findings => recordReader(findings, readGeo)),
    format(/^\$FormatUTM/i, true, findings => recordReader(findings, readUtm)),
    format(/^OziExplorer Waypoint File/i, true, oziReader),
    format(
        /^W\s.*\s(A\s+\d+\.|\d\d?[A-Z]\s+\d{6}|[NS]\d+\.)/,
        false,
        letteredReader,
    ),
    format(
        /^\d+ *([,;]) *\d+:[\d:.]+ ?[NS] *[,;]/i,
        false,
        (findings, [, delimiter]) =>
            recordReader(findings, text => readDat(text, delimiter)),
    ),
]

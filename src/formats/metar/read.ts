import type { LatLon } from '@vario/types/geo'
import Papa from 'papaparse'
import { icaoSchema } from './messages'
import { quoted } from '@vario/formats/data-file/findings'
import { z } from 'zod'

export interface MetarReport {
    /** When it was observed, in epoch milliseconds. */
    t: number
    rawText: string
}

/** What one row of a file says about a station. */
export interface StationRow {
    icao: string
    name: string | null
    position: LatLon | null
    report: MetarReport | null
}

/** A row's values as its file has them. */
interface Fields {
    icao: unknown
    name?: unknown
    lat: unknown
    lon: unknown
    t: unknown
    rawText: unknown
}

export interface StationFile {
    rows: StationRow[]
    /** Says how many rows have a value that cannot be read; null when there are none. */
    warning: string | null
}

/** Stations of unknown position are listed at a latitude of -99. */
const positionSchema = z.object({
    lat: z.number().min(-90).max(90),
    lon: z.number().min(-180).max(180),
})
const reportSchema = z.object({ t: z.number(), rawText: z.string() })
/** A time without a zone could be hours older than it looks. */
const timeSchema = z
    .string()
    .transform(text =>
        text.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2'),
    )
    .pipe(z.iso.datetime({ offset: true }))
    .transform(Date.parse)

const degrees = (value: unknown): number | null => {
    const text = String(value ?? '')
    return text ? Number(text.replace(',', '.').replace('−', '-')) : null
}

const readJson = (text: string): Fields[] =>
    (JSON.parse(text) as (Record<string, unknown> | null)[]).map(entry => ({
        icao: entry?.icaoId,
        name: entry?.name ?? entry?.site,
        lat: entry?.lat,
        lon: entry?.lon,
        t: typeof entry?.obsTime === 'number' && entry.obsTime * 1000,
        rawText: entry?.rawOb,
    }))

const CSV_COLUMNS = [
    'raw_text',
    'station_id',
    'observation_time',
    'latitude',
    'longitude',
]

const readCsv = (text: string): Fields[] => {
    // Some years' files have a preamble above the header.
    const start = text.search(/^.*raw_text/im)
    if (start < 0) throw new Error('it is neither a JSON list nor METAR CSV')
    // Files joined by hand may mix line ends.
    const table = text.slice(start).replace(/\r\n?/g, '\n')
    const [header, ...lines] = Papa.parse<string[]>(table, {
        skipEmptyLines: 'greedy',
        transform: cell => cell.trim(),
    }).data
    const columns = CSV_COLUMNS.map(name => {
        const index = header.findIndex(cell => cell.toLowerCase() === name)
        if (index < 0) throw new Error(`it has no column ${name}`)
        return index
    })
    return lines.map(cells => {
        const [rawText, icao, time, lat, lon] = columns.map(at => cells[at])
        return { icao, lat, lon, t: timeSchema.safeParse(time).data, rawText }
    })
}

/** Reads the Aviation Weather Center's reports (JSON or CSV), or its list of stations. */
export const readStationFile = (text: string): StationFile => {
    const rows: StationRow[] = []
    const faults: string[] = []
    for (const fields of /^\s*\[/.test(text) ? readJson(text) : readCsv(text)) {
        const { data: icao } = icaoSchema.safeParse(fields.icao)
        if (!icao) {
            if (fields.rawText)
                faults.push(`the station of ${quoted(String(fields.rawText))}`)
            continue
        }
        const at = { lat: degrees(fields.lat), lon: degrees(fields.lon) }
        const report = reportSchema.safeParse(fields).data ?? null
        if (fields.rawText && !report)
            faults.push(
                `the time of ${icao}, which must be like 2026-03-20T15:20:00Z, or epoch seconds in JSON`,
            )
        else if (Object.values(at).some(Number.isNaN))
            faults.push(
                `the position of ${icao}, which must be in degrees like -46.914`,
            )
        rows.push({
            icao,
            name: typeof fields.name === 'string' ? fields.name : null,
            position: positionSchema.safeParse(at).data ?? null,
            report,
        })
    }
    if (rows.length === 0) throw new Error('it names no station')
    return {
        rows,
        warning:
            faults.length > 0
                ? `rows that cannot be read in full: ${faults.length}, first ${faults[0]}`
                : null,
    }
}

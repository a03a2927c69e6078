import type { Flight } from '@vario/types/book'
import type { Job } from '@vario/engine/job'
import Papa from 'papaparse'
import { fileIdsOf } from '@vario/engine/book/merge'
import { localTime } from '@vario/utils/time-text'
import { placeText } from '@vario/utils/flight-text'
import { countsAsFlown, isDated } from '@vario/engine/book/totals'

/** Tells Excel that the file is UTF-8. */
const BYTE_ORDER_MARK = '\ufeff'
/** What a spreadsheet would take for a formula, a number, a date or a truth value. */
const NOT_READ_AS_TEXT =
    /^\s*[=+\-@]|^[\t\r]|^[\s\d.,:/%()$e-]*\d[\s\d.,:/%()e-]*$|^(true|false)$/i
const DATE_IN_WORDS =
    /^(?=.*\d)[\s\d.,/-]*(jan(uary)?|feb(ruary)?|mar(ch)?|apr(il)?|may|june?|july?|aug(ust)?|sept?(ember)?|oct(ober)?|nov(ember)?|dec(ember)?)[\s\d.,/-]*$/i
/** Where cells end at a semicolon or a tab, as in much of Europe, one starts there whatever the quotes say. */
const BEFORE_FORMULA = /[;\t](?="*[=+\-@])/g
const ROWS_PER_STEP = 5

/** The apostrophe is how spreadsheets mark text. */
const text = (typed: string): string =>
    (NOT_READ_AS_TEXT.test(typed) || DATE_IN_WORDS.test(typed) ? "'" : '') +
    typed.replace(BEFORE_FORMULA, "$&'")

const rounded = (
    value: number | null | undefined,
    digits: number,
): number | null =>
    typeof value === 'number' ? Number(value.toFixed(digits)) : null

const local = (
    time: string | null,
    { utcOffsetMin }: Flight,
    format: string,
): string | null => time && localTime(time, utcOffsetMin).format(format)

const statusOf = (flight: Flight): string => {
    if (countsAsFlown(flight)) return 'counted'
    if (flight.state !== 'finished') return flight.state
    if (flight.origin === 'replay') return 'replay'
    return flight.isRide ? 'ride' : 'other pilot'
}

const COLUMNS: Record<string, (flight: Flight) => string | number | null> = {
    date: flight =>
        isDated(flight) ? local(flight.startedAt, flight, 'YYYY-MM-DD') : null,
    takeoff: flight => local(flight.startedAt, flight, 'HH:mm:ss'),
    landing: flight => local(flight.endedAt, flight, 'HH:mm:ss'),
    utc_offset_h: ({ utcOffsetMin }) => utcOffsetMin && utcOffsetMin / 60,
    site: flight => text(placeText(flight)),
    glider: flight => text(flight.glider),
    pilot: flight => text(flight.pilot),
    status: statusOf,
    airtime_min: flight => rounded(flight.durationS / 60, 1),
    max_altitude_m: flight => rounded(flight.maxAltM, 0),
    max_climb_ms: flight => rounded(flight.maxClimbMs, 1),
    max_sink_ms: flight => rounded(flight.minSinkMs, 1),
    open_km: flight => rounded(flight.openKm, 2),
    three_turnpoint_km: flight => rounded(flight.threeTpKm, 2),
    triangle_km: flight => rounded(flight.triangleKm, 2),
    triangle_type: flight => flight.triangleType,
    scored_km: flight => rounded(flight.scoredKm, 2),
    points: flight => rounded(flight.points, 2),
    rules: flight => flight.rules,
    latitude: flight => rounded(flight.takeoff?.lat, 5),
    longitude: flight => rounded(flight.takeoff?.lon, 5),
    files: flight => fileIdsOf(flight).length,
    notes: flight => text(flight.notes),
}

/** A row for each flight, in metric units and the local time of its take-off. An unknown value is an empty cell. */
export function* bookCsv(flights: readonly Flight[]): Job<string> {
    const cells = Object.values(COLUMNS)
    let csv = `${BYTE_ORDER_MARK}${Papa.unparse([Object.keys(COLUMNS)])}\r\n`
    for (let at = 0; at < flights.length; at += ROWS_PER_STEP) {
        const rows = flights
            .slice(at, at + ROWS_PER_STEP)
            .map(flight => cells.map(cell => cell(flight)))
        csv += `${Papa.unparse(rows, { quotes: value => /[;\t]/.test(value) })}\r\n`
        yield
    }
    return csv
}

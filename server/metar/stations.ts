import type { LatLon } from '@vario/types/geo'
import { distanceM } from '@vario/engine/geo/sphere'
import { qnhOf } from '@vario/formats/metar/qnh'
import type { MetarReport, StationRow } from '@vario/formats/metar/read'
import type { NearbyStation, StationQnh } from '@vario/formats/metar/messages'

const MAX_AGE_MS = 3 * 3_600_000
/** Some stations file the report for the full hour a little early. */
const MAX_EARLY_MS = 20 * 60_000
/** Further off, pressure commonly differs by several hPa, which is tens of metres. */
const NEARBY = { radiusKm: 200, count: 10 }

interface Station extends Omit<StationRow, 'report'> {
    reports: MetarReport[]
}

/** The stations of all files, merged. */
export class Stations {
    private readonly byIcao = new Map<string, Station>()

    constructor(rows: readonly StationRow[]) {
        for (const { report, ...row } of rows) {
            const station = this.byIcao.get(row.icao) ?? { ...row, reports: [] }
            station.name ??= row.name
            station.position ??= row.position
            // Of two reports with one time, the later row is the correction.
            if (report) station.reports.unshift(report)
            this.byIcao.set(row.icao, station)
        }
        for (const { reports } of this.byIcao.values())
            reports.sort((a, b) => b.t - a.t)
    }

    /** From the station's newest current report that has a QNH. */
    qnhAt(icao: string, now: number): StationQnh | null {
        for (const { t, rawText } of this.byIcao.get(icao)?.reports ?? []) {
            if (t < now - MAX_AGE_MS) break
            const qnhHpa = t <= now + MAX_EARLY_MS && qnhOf(rawText)
            if (qnhHpa)
                return { icao, qnhHpa, observedAt: new Date(t).toISOString() }
        }
        return null
    }

    /** The nearest stations that have a current QNH. */
    near(from: LatLon, now: number): NearbyStation[] {
        const inRange: NearbyStation[] = []
        for (const { icao, name, position, reports } of this.byIcao.values()) {
            if (!position || reports.length === 0) continue
            const distanceKm = Math.round(distanceM(from, position) / 100) / 10
            if (distanceKm <= NEARBY.radiusKm)
                inRange.push({ icao, name: name ?? icao, distanceKm })
        }
        return inRange
            .filter(({ icao }) => this.qnhAt(icao, now))
            .sort((a, b) => a.distanceKm - b.distanceKm)
            .slice(0, NEARBY.count)
    }
}

import { stationQnhSchema } from './messages'
import { AltimeterUnit, parseMetar } from 'metar-taf-parser'

const HPA_PER_INHG = 33.863886

/** The QNH of a report in hPa, or null where it has none that can be believed. */
export const qnhOf = (rawText: string): number | null => {
    // Remarks hold other pressures, such as QFE.
    let report = rawText.split(/\bRMK/)[0].replace(/=\s*$/, '')
    // Of two settings the parser keeps the last, and the one in inches is only a conversion.
    if (/ Q\d{4}\b/.test(report)) report = report.replace(/ A\d{4}\b/, '')
    try {
        const { altimeter } = parseMetar(report.trim())
        if (!altimeter) return null
        const hPa =
            altimeter.unit === AltimeterUnit.InHg
                ? Math.round(altimeter.value * HPA_PER_INHG * 10) / 10
                : altimeter.value
        return stationQnhSchema.shape.qnhHpa.safeParse(hPa).data ?? null
    } catch {
        // A garbled report is one without a QNH.
        return null
    }
}

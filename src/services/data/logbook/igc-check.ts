import type { FlightRecord } from '@vario/models/flight-record'
import type { Job } from '@vario/engine/job'
import crc32 from 'crc-32'
import { fixCountIn } from '@vario/engine/book/fingerprint'
import { runJob } from '@vario/services/core/jobs'
import { nullIfNoFlight, readIgc } from '@vario/formats/igc/read'

type IgcSum = NonNullable<FlightRecord['igcSum']>

/** Under a millisecond on the phone's engine. */
const STEP_BYTES = 16_384

export function* sumOf(bytes: Uint8Array): Job<IgcSum> {
    let crc = 0
    for (let at = 0; at < bytes.length; at += STEP_BYTES) {
        crc = crc32.buf(bytes.subarray(at, at + STEP_BYTES), crc)
        yield
    }
    return { bytes: bytes.length, crc }
}

/**
 * What there is to note about a closed flight's IGC file as it has just been read, if anything. One
 * that has no checksum yet gets it, provided that it still has the fixes that its figures came from.
 */
export const checkIgc = async (
    bytes: Uint8Array,
    { igcSum, summary }: Pick<FlightRecord, 'igcSum' | 'summary'>,
): Promise<Pick<Partial<FlightRecord>, 'igcSum' | 'isIgcDamaged'> | null> => {
    const found = await runJob(sumOf(bytes))
    if (igcSum)
        return found.bytes === igcSum.bytes && found.crc === igcSum.crc
            ? null
            : { isIgcDamaged: true }
    const file = await runJob(readIgc(bytes)).catch(nullIfNoFlight)
    return (file?.track.t.length ?? 0) < fixCountIn(summary.fingerprint)
        ? { isIgcDamaged: true }
        : { igcSum: found }
}

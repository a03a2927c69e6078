import type { FlightRecord } from '@vario/models/flight-record'
import type { Job } from '@vario/engine/job'
import { crcOf } from '@vario/formats/checksum'
import { fixCountIn } from '@vario/engine/book/fingerprint'
import { runJob } from '@vario/services/core/jobs'
import { nullIfNoFlight, readIgc } from '@vario/formats/igc/read'

type IgcSum = NonNullable<FlightRecord['igcSum']>

export function* sumOf(bytes: Uint8Array): Job<IgcSum> {
    return { bytes: bytes.length, crc: yield* crcOf(bytes) }
}

type Known = Pick<FlightRecord, 'igcSum' | 'isIgcDamaged' | 'summary'>

const isSameSum = (found: IgcSum, known: IgcSum | null): boolean =>
    found.bytes === known?.bytes && found.crc === known.crc

/** Whether it has as many fixes as the flight's figures came from. */
const hasAllFixes = async (
    bytes: Uint8Array,
    { summary }: Known,
): Promise<boolean> => {
    const file = await runJob(readIgc(bytes)).catch(nullIfNoFlight)
    return (file?.track.t.length ?? 0) >= fixCountIn(summary.fingerprint)
}

export function* beginsWith(
    whole: Uint8Array,
    start: Uint8Array,
): Job<boolean> {
    const sum = yield* sumOf(start)
    return isSameSum(yield* sumOf(whole.subarray(0, start.length)), sum)
}

/**
 * What there is to note about a closed flight's IGC file as it has just been read, if anything. One
 * bad read does not condemn it for good. One that has no checksum yet gets it, if it has all its fixes.
 */
export const checkIgc = async (
    bytes: Uint8Array,
    known: Known,
): Promise<Partial<Known> | null> => {
    const found = await runJob(sumOf(bytes))
    if (known.igcSum) {
        const isIgcDamaged = !isSameSum(found, known.igcSum)
        return isIgcDamaged === known.isIgcDamaged ? null : { isIgcDamaged }
    }
    if (known.isIgcDamaged) return null
    return (await hasAllFixes(bytes, known))
        ? { igcSum: found }
        : { isIgcDamaged: true }
}

/** A good copy is the very file, or another save of all its fixes. A part of the flight is none, nor is an export of the damaged file. */
export const isGoodCopy = async (
    copy: Uint8Array,
    damaged: Uint8Array,
    known: Known,
): Promise<boolean> =>
    isSameSum(await runJob(sumOf(copy)), known.igcSum) ||
    (!(await runJob(beginsWith(damaged, copy))) &&
        (await hasAllFixes(copy, known)))

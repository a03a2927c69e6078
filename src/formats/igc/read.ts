// PLACEHOLDER
import type { Job } from '@vario/engine/job'
import type { ParseProblem } from '@vario/types/files'
import type { Track } from '@vario/types/flight'

/** Throws, naming the cause, for a file that is not a flight. */
export function* readIgc(
    _bytes: Uint8Array,
): Job<{ track: Track; problems: ParseProblem[] }> {
    yield
    throw new Error('not built yet')
}

import type { Fault } from '@vario/types/flight'
import { durationText } from './time-text'

const WORDS: Record<Fault['kind'], { title: string; done: string }> = {
    position: {
        title: 'False positions',
        done: 'Left out of the track and the score',
    },
    frozen: {
        title: 'Frozen receiver',
        done: 'The repeated position is left out',
    },
    outage: {
        title: 'No GNSS',
        done: 'Only the straight line across it counts',
    },
    clock: { title: 'Wrong clock', done: 'The times are mended' },
    height: {
        title: 'Impossible heights',
        done: 'Left out of the graph and the figures',
    },
}
const PLACELESS: readonly Fault['kind'][] = ['position', 'frozen', 'outage']
/** Less is the ordinary noise of a receiver. */
const NOTABLE_S = 30
const TIMES_NAMED = 3

const secondsOf = (faults: readonly Fault[]): number =>
    faults.reduce((sum, { fromT, toT }) => sum + (toT - fromT) / 1000 + 1, 0)

const lengthText = (seconds: number): string =>
    seconds < 90 ? `${Math.round(seconds)} s` : durationText(seconds)

/** A title and a line for each kind of fault. `clock` writes a time. */
export const faultTexts = (
    faults: readonly Fault[],
    clock: (t: number) => string,
): { title: string; detail: string }[] =>
    Object.entries(WORDS).flatMap(([kind, { title, done }]) => {
        const found = faults.filter(fault => fault.kind === kind)
        if (found.length === 0) return []
        const times = [...new Set(found.map(({ fromT }) => clock(fromT)))]
        const more = times.length > TIMES_NAMED ? ' and later' : ''
        return {
            title: `${title}, ${lengthText(secondsOf(found))}`,
            detail: `At ${times.slice(0, TIMES_NAMED).join(', ')}${more}. ${done}.`,
        }
    })

/** One line for a flight whose score may have suffered, or else null. */
export const faultSummary = (faults: readonly Fault[]): string | null => {
    const seconds = secondsOf(
        faults.filter(({ kind }) => PLACELESS.includes(kind)),
    )
    return seconds < NOTABLE_S
        ? null
        : `${lengthText(seconds)} without a true position.`
}

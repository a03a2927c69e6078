import type { Cue } from '@vario/types/notices'
import type { Note } from '@vario/types/sound'

const times = (count: number, ...notes: Note[]): Note[] =>
    Array.from({ length: count }, () => notes).flat()

/** Each has a rhythm and a contour of its own, and none is the even beeping of lift. */
export const CUE_NOTES: Record<Cue, readonly Note[]> = {
    // Two rising pairs.
    airspaceNear: times(2, [880, 140, 20], [1320, 260, 160]),
    // A two-tone siren.
    airspaceInside: times(4, [1480, 180, 0], [1110, 180, 0]),
    // Two bursts of high, fast pips.
    obstacle: times(2, ...times(3, [2200, 50, 35]), [2200, 50, 220]),
    // A long fall.
    sensorLost: [
        [1400, 220, 20],
        [1050, 220, 20],
        [790, 220, 20],
        [520, 700, 0],
    ],
    // Two falling pairs.
    deviceLost: times(2, [990, 160, 20], [660, 320, 180]),
    // Three slow notes that sag.
    batteryLow: [
        [620, 300, 250],
        [585, 300, 250],
        [550, 300, 0],
    ],
    // Short, short, long, on a low buzz.
    logFailed: times(2, [390, 100, 70], [390, 100, 70], [390, 420, 200]),
    // Good news is a short tune that ends on its key note, and never repeats as an alert does. A fourth upwards.
    ready: [
        [784, 120, 30],
        [1047, 300, 0],
    ],
    // A fanfare: two quick notes, and a leap.
    loggingStarted: [
        [784, 80, 40],
        [784, 80, 40],
        [1319, 160, 30],
        [1047, 380, 0],
    ],
    // Up, down, and home.
    flightSaved: [
        [1047, 150, 20],
        [1319, 150, 20],
        [1175, 150, 20],
        [784, 150, 20],
        [1047, 500, 0],
    ],
    // Two quick high notes, a fifth apart.
    turnpoint: [
        [1047, 130, 10],
        [1568, 260, 0],
    ],
    // A major chord upwards.
    triangleClosed: [
        [784, 110, 10],
        [988, 110, 10],
        [1175, 110, 10],
        [1568, 360, 0],
    ],
}

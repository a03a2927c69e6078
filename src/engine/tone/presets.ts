import type { SoundProfile, Thresholds } from '@vario/types/sound'

type Row = [climbMs: number, freqHz: number, cycleMs: number, dutyPct: number]

const USUAL: Thresholds = { liftMs: 0.1, preLiftMs: -0.2, sinkMs: -2 }

const preset = (
    id: string,
    name: string,
    rows: Row[],
    thresholds: Thresholds = USUAL,
): SoundProfile => ({
    id,
    name,
    preset: true,
    ...thresholds,
    points: rows.map(([climbMs, freqHz, cycleMs, dutyPct]) => ({
        climbMs,
        freqHz,
        cycleMs,
        dutyPct,
    })),
})

/** The first is the default. Sink is at 100 % duty in each, so that it is continuous on another vario too. */
export const PRESETS: readonly SoundProfile[] = [
    preset('classic', 'Classic', [
        [-10, 200, 600, 100],
        [-2, 330, 600, 100],
        [-0.5, 480, 640, 50],
        [0, 560, 600, 50],
        [1, 700, 460, 50],
        [3, 960, 300, 50],
        [6, 1320, 200, 50],
        [10, 1700, 140, 50],
    ]),
    // Most of the range of pitch and rhythm is spent below 2 m/s.
    preset(
        'weak-lift',
        'Weak lift',
        [
            [-10, 200, 700, 100],
            [-2.5, 300, 700, 100],
            [-0.5, 420, 700, 35],
            [0, 520, 560, 40],
            [0.5, 760, 400, 45],
            [1, 960, 300, 50],
            [2, 1240, 220, 50],
            [10, 1900, 130, 55],
        ],
        { liftMs: 0.05, preLiftMs: -0.5, sinkMs: -2.5 },
    ),
    // Calm in small lift, with room left to tell 5 m/s from 7.
    preset(
        'strong-day',
        'Strong day',
        [
            [-10, 180, 800, 100],
            [-3.5, 280, 800, 100],
            [0, 440, 800, 45],
            [2, 600, 600, 50],
            [4, 860, 400, 55],
            [7, 1400, 220, 60],
            [10, 2000, 120, 65],
        ],
        { liftMs: 0.4, preLiftMs: 0.1, sinkMs: -3.5 },
    ),
    // Low and long, for hours in a headset.
    preset(
        'mellow',
        'Mellow',
        [
            [-10, 160, 900, 100],
            [-3, 220, 900, 100],
            [0, 340, 860, 65],
            [2, 460, 620, 65],
            [5, 620, 420, 65],
            [10, 820, 300, 65],
        ],
        { liftMs: 0.2, preLiftMs: 0, sinkMs: -3 },
    ),
    // High and short, to carry through a hang glider's wind noise.
    preset('crisp', 'Crisp', [
        [-10, 260, 400, 100],
        [-2, 420, 400, 100],
        [-0.5, 900, 440, 25],
        [0, 1000, 400, 25],
        [2, 1340, 240, 30],
        [5, 1700, 150, 35],
        [10, 2000, 90, 40],
    ]),
    // No rhythm: the pitch alone tells the climb.
    preset('continuous', 'Continuous', [
        [-10, 170, 500, 100],
        [-2, 280, 500, 100],
        [0, 620, 500, 100],
        [2, 940, 500, 100],
        [5, 1320, 500, 100],
        [10, 1800, 500, 100],
    ]),
]

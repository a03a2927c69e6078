import { ElevationStore } from '@vario/engine/terrain/elevation-store'
import { WING_PRESETS } from '@vario/engine/terrain/wing'
import { finishJob } from '@vario/engine/job'
import { judgeClosing } from '@vario/engine/scoring/closing-glide'
import { makeTile, storeOf } from '../../../fixtures/terrain'

/** A plain at 500 m, with a ridge of 1,900 m 3 km south of the pilot. */
const TILED = storeOf(
    makeTile('N45E006', (_, row) => (row === 632 ? 1900 : 500)),
)

it.each([
    { bearingDeg: 0, toGoKm: 6, store: TILED, glide: 'in glide' },
    { bearingDeg: 0, toGoKm: 20, store: TILED, glide: 'out of glide' },
    { bearingDeg: 180, toGoKm: 6, store: TILED, glide: 'out of glide' },
    {
        bearingDeg: 0,
        toGoKm: 6,
        store: new ElevationStore(),
        glide: 'glide unsure',
    },
])(
    'a closing circle $toGoKm km off on $bearingDeg°: $glide',
    ({ bearingDeg, toGoKm, store, glide }) => {
        const conditions = {
            pilot: { lat: 45.5, lon: 6.5, altitudeM: 2000 },
            wing: WING_PRESETS.paraglider,
            wind: { dirDeg: 0, speedKmh: 0 },
        }
        // Its centre is far out of glide: only its edge has to be reached.
        const next = { toGoKm, radiusKm: 30, share: 0.2, points: 100 }
        expect(
            finishJob(judgeClosing(store, conditions, { bearingDeg, next })),
        ).toBe(glide)
    },
)

import { FlightDetector } from '@vario/engine/logging/flight-detector'
import { travel } from '@vario/engine/geo/sphere'

/** Seconds at a ground speed, over which the height and the track change evenly. */
interface Part {
    s: number
    kmh?: number
    upM?: number
    turnDeg?: number
    /** Without a position, or without any record. */
    lost?: 'gnss' | 'all'
}

const stand = (s: number, upM = 0): Part => ({ s, upM })
const move = (s: number, kmh: number, upM = 0, turnDeg = 0): Part => ({
    s,
    kmh,
    upM,
    turnDeg,
})
const times = (count: number, ...parts: Part[]) =>
    Array.from({ length: count }, () => parts).flat()

const detect = (parts: Part[], isBarometric: boolean) => {
    const detector = new FlightDetector()
    let position = { lat: 46, lon: 8 }
    let [t, heightM, trackDeg] = [0, 1000, 0]
    for (const { s, kmh = 0, upM = 0, turnDeg = 0, lost } of [
        stand(30),
        ...parts,
    ])
        for (let second = 0; second < s; second++) {
            position = travel(position, (trackDeg += turnDeg / s), kmh / 3.6)
            heightM += upM / s
            t += 1000
            if (lost === 'all') continue
            const gnss = lost
                ? { position: null, speedKmh: null }
                : { position, speedKmh: kmh }
            detector.push({ t, heightM, isBarometric, ...gnss })
        }
    return detector
}

type Look = (detector: FlightDetector) => string
const state: Look = detector => detector.stateName
/** F for each flight and R for each ride. */
const outings: Look = detector => {
    detector.end()
    return detector.outings
        .map(each => (each.looksLikeRide ? 'R' : 'F'))
        .join('')
}
const dated: Look = ({ takeoffT }) =>
    takeoffT === null
        ? 'never'
        : takeoffT <= 32_000
          ? 'from the start'
          : 'later'

const blindDated: Look = ({ takeoffT }) =>
    takeoffT! < 40_000 ? 'from the start' : 'later'

const SLED = [move(120, 36, -130)]
/** With a thermal, which no ride has, and ending level at this height above the take-off. */
const soarTo = (metres: number) => [
    move(50, 36, -60),
    move(80, 36, 60 + metres, 1440),
    move(60, 36),
]
const dashes = (s: number, apartS: number, upM: number, kmh = 0) =>
    times(3, move(s, 25, upM / 3), move(apartS, kmh)).slice(0, -1)
/** Bends too gentle to be U-turns. */
const winding = (s: number, kmh: number, upM: number, turnDeg = 80) =>
    [0.5, -1, 1, -1, 1].map(side => move(s / 5, kmh, upM / 5, side * turnDeg))
const beats = (count: number, lengthM = 300, turnDeg = 180, dropM = 0) =>
    times(
        count / 2,
        ...[1, -1].flatMap(side => [
            move(Math.round(lengthM / 7), 25, -dropM),
            move(5, 20, 0, side * turnDeg),
        ]),
    )
const pass = ({ rampM = 550, slope = 0.075, turnKmh = 16, turns = 10 }) =>
    times(
        turns / 2,
        ...[1, -1].flatMap(side => [
            move(Math.round(rampM / 11), 40, -rampM * slope),
            move(8, turnKmh, -3, side * 150),
        ]),
    )

/** A scenario with one number in it, a value on each side of the threshold, and what each gives. */
type Threshold = [
    name: string,
    scenario: (value: number) => Part[],
    below: number,
    above: number,
    look: Look,
    gives: [string, string],
    sensor?: 'gnss',
]

const STARTS: [string, string] = ['ground', 'airborne']
const LANDS: [string, string] = ['maybeLanded', 'ground']
const STAYS: [string, string] = ['ground', 'maybeLanded']
const GOES_ON: [string, string] = ['maybeLanded', 'airborne']
const DATED_BACK: [string, string] = ['later', 'from the start']
const SPLITS: [string, string] = ['F', 'FF']
const FLIES: [string, string] = ['R', 'F']
const RIDES: [string, string] = ['F', 'R']

// prettier-ignore
const THRESHOLDS: Threshold[] = [
    ['the speed that starts a flight', kmh => [move(60, kmh)], 14, 16, state, STARTS],
    ['how long it must last', s => [move(s, 20)], 9, 12, state, STARTS],
    ['the climb that starts one', m => [stand(50, m)], 28, 33, state, STARTS],
    ['how soon it must come', s => [stand(s, 33)], 55, 70, state, ['airborne', 'ground']],
    ['the dashes that prove slow soaring', s => dashes(s, 20, 9), 5, 6, state, STARTS],
    ['how far apart they may be', s => dashes(6, s, 9), 45, 60, state, ['airborne', 'ground']],
    ['the height that must go with them', m => dashes(6, 20, m), 5, 8, state, STARTS],
    ['the speed of slow flight before them', kmh => [move(40, kmh), ...dashes(6, 20, 9, kmh)], 5, 7, dated, DATED_BACK],
    ['how far back that is looked for', s => [move(s, 7), ...dashes(6, 20, 9, 7)], 500, 600, dated, ['from the start', 'later']],
    ['the burst that begins a launch', s => [move(s, 11), stand(5), ...SLED], 3, 5, dated, DATED_BACK],
    ['the lull that a launch may have', s => [move(5, 11), stand(s), ...SLED], 6, 12, dated, ['from the start', 'later']],
    ['the same without GNSS', s => [{ s: 12, upM: -12, lost: 'gnss' }, { s, lost: 'gnss' }, ...SLED], 40, 70, blindDated, ['from the start', 'later']],

    ['the speed that is still flight', kmh => [...SLED, move(20, kmh)], 8, 10, state, GOES_ON],
    ['the climb that is', m => [...SLED, stand(20), stand(30, m)], 10, 15, state, GOES_ON],
    ['the same by GNSS', m => [...SLED, stand(20), stand(30, m)], 27, 36, state, GOES_ON, 'gnss'],
    ['the run that undoes a touchdown', s => [...SLED, stand(20), move(s, 20)], 5, 9, state, GOES_ON],

    ['the wait after an approach', s => [...SLED, stand(s)], 85, 105, state, LANDS],
    ['the wait without one', s => [...soarTo(0), stand(s)], 560, 640, state, LANDS],
    ['the wait without GNSS', s => [...SLED, { s, lost: 'gnss' }], 560, 640, state, LANDS],
    ['the height of an approach', m => [...soarTo(20), move(36, 36, -m), stand(100)], 13, 18, state, LANDS],
    ['its length', s => [...soarTo(20), move(s, 36, -18), stand(100)], 36, 60, state, STAYS],
    ['the height of a dune', m => [move(60, 30, 0, 1080), move(120, 20, -m), stand(100)], 8, 12, state, LANDS],
    ['the speed of standing', kmh => [...SLED, move(110, kmh, 0, 720)], 3, 4, state, STAYS],
    ['the share of standing', s => [...SLED, ...times(12, stand(s), move(10 - s, 5, 0, 180))], 6, 8, state, LANDS],
    ['how far the height may swing', m => [...SLED, ...times(4, stand(20, m), stand(20, -m))], 2.5, 3.6, state, STAYS],
    ['the same by GNSS', m => [...SLED, ...times(3, stand(30, m), stand(30, -m))], 10, 14, state, STAYS, 'gnss'],
    ['the walk that is a landing', s => [...SLED, move(s, 5), move(200, 5, 0, 1800)], 90, 130, state, LANDS],
    ['how long it must last', s => [...SLED, move(s, 5)], 220, 260, state, LANDS],
    ['the height above the take-off that suggests soaring', m => [...soarTo(m + 20), move(30, 36, -20), stand(100)], 25, 35, state, STAYS],
    ['the wait up there after an approach', s => [...soarTo(90), move(30, 36, -20), stand(s)], 850, 950, state, LANDS],
    ['the wait up there without one', s => [...soarTo(90), stand(s)], 1700, 1900, state, LANDS],

    ['the stop between a flight and a drive', s => [...SLED, stand(s), move(600, 70)], 30, 55, outings, ['R', 'FR']],
    ['the descent to a valley, from which a gentle way is a road', m => [move(120, 36, -m), stand(200), ...winding(400, 40, -300)], 80, 120, outings, ['FF', 'FR']],
    ['the climb out of that valley', m => [...SLED, stand(200), move(400, 4, m), stand(60), ...winding(400, 40, -300)], 25, 40, outings, ['FR', 'FF']],
    ['the pause between two hops', s => [...SLED, stand(s), ...SLED], 55, 75, outings, SPLITS],
    ['the pace of the walk between them', kmh => [...SLED, move(150, kmh), ...SLED], 5, 7, outings, ['FF', 'F']],
    ['the pause after a top landing', s => [...soarTo(0), stand(s), ...SLED], 160, 200, outings, SPLITS],
    ['the silence of an instrument that was off', s => [...SLED, stand(25), { s, lost: 'all' }, ...SLED], 500, 700, outings, SPLITS],

    ['the time of the shortest flight', s => [move(s, 30, -4)], 17, 25, outings, FLIES],
    ['its way, without a barometer', kmh => [move(40, kmh, 44, 120)], 4, 8, outings, FLIES, 'gnss'],
    ['the climb of a lift', m => winding(300, 20, m), 360, 440, outings, RIDES],
    ['the climb of a long road', m => winding(300, 36, m), 130, 170, outings, RIDES],
    ['its length', s => winding(s, 36, 200), 220, 280, outings, RIDES],
    ['the descent that a climb may have', m => [...winding(300, 20, 480), move(60, 30, -m)], 65, 100, outings, FLIES],
    ['the slope of a cable', m => [move(200, 18, -m)], 220, 280, outings, RIDES],
    ['its straightness', deg => [move(200, 18, -300, deg)], 40, 58, outings, FLIES],
    ['the slope of level ground', m => [move(200, 36, -m)], 26, 38, outings, FLIES],
    ['the speed of a road', kmh => [move(300, kmh, -120)], 46, 55, outings, RIDES],
    ['the share of the way at that speed', s => [move(s, 60, -0.4 * s), move(300, 40, -120)], 170, 240, outings, RIDES],
    ['its slope', m => times(3, move(50, 60, m), move(50, 60, -m)), 58, 80, outings, FLIES],
    ['the sink of a glide', m => [move(300, 60, -m)], 160, 200, outings, FLIES],
    ['the turning that only a glider does', deg => [move(300, 36), move(30, 36, 0, deg)], 560, 760, outings, FLIES],
    ['how quickly', s => [move(300, 36), move(s, 36, 0, 720)], 30, 65, outings, RIDES],
    ['a leap of the height that is no descent', s => [move(30, 36), move(s, 36, -28), move(30, 36)], 1, 2, outings, FLIES],
    ['the noise in a climb', m => times(20, move(8, 36, m), move(8, 36, -m)), 2.5, 3.5, outings, FLIES],
    ['the same by GNSS', m => times(20, move(16, 36, m), move(16, 36, -m)), 11, 13, outings, FLIES, 'gnss'],
    ['the share of beats in level flight', s => [...beats(8), move(s, 25)], 350, 600, outings, RIDES],
    ['how near to its start a beat comes back', deg => beats(12, 300, deg), 145, 160, outings, FLIES],
    ['the height that a beat loses', m => beats(24, 300, 170, -m), 8, 12, outings, RIDES],
    ['the slope of a pass', slope => pass({ slope }), 0.095, 0.113, outings, FLIES],
    ['the braking for its hairpins', turnKmh => pass({ turnKmh }), 20, 30, outings, FLIES],
    ['the steepest ramp between them', slope => [...pass({ slope }), move(200, 40, -20)], 0.11, 0.135, outings, FLIES],
    ['the length of a U-turn', s => times(6, move(60, 25), move(s, 25, 0, 180), move(60, 25), move(s, 25, 0, -180)), 22, 34, outings, RIDES],
    ['the smallest circle that shows', kmh => [move(300, 36), move(40, kmh, 0, 1440)], 10, 22, outings, FLIES],
    ['the share of the way that winds', s => [...pass({}), move(s, 40, -0.8 * s)], 250, 480, outings, FLIES],
]

describe('FlightDetector', () => {
    it.each(THRESHOLDS)(
        '%s',
        (_name, scenario, below, above, look, gives, ...sensor) =>
            expect(
                [below, above].map(value =>
                    look(detect(scenario(value), sensor[0] !== 'gnss')),
                ),
            ).toEqual(gives),
    )

    it.each<[string, Part[]]>([
        ['a jog', [move(900, 11)]],
        ['a steep walk down a dune', [move(70, 5, -26)]],
        [
            'a run up and down a slope',
            times(5, move(60, 10, 12), move(60, 12, -12)),
        ],
        [
            'ground handling with sprints',
            times(20, move(4, 17), move(15, 4, 0, 180)),
        ],
        [
            'kiting up a dune and back',
            times(5, move(40, 4, 12), move(3, 16), move(30, 5, -12)),
        ],
        ['standing while the weather changes', [stand(7200, 40)]],
    ])('does not take off on %s', (_name, parts) =>
        expect(outings(detect(parts, true))).toBe(''),
    )

    it('goes on by the barometer without GNSS, also in a gentle descent', () => {
        const detector = detect(
            [
                ...SLED,
                { s: 900, upM: -250, lost: 'gnss' },
                { s: 100, lost: 'gnss' },
            ],
            true,
        )
        expect(detector.end()).toEqual({
            kind: 'landing',
            t: expect.closeTo(1_050_000, -4.4),
        })
    })
})

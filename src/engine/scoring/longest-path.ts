import type { FixSpace } from './fix-space'
import type { Job } from '@vario/engine/job'
import { Shortcut } from './shortcut'
import { TIE_M } from './rules'
import { type Arrivals, type Stage, addLeg } from './path-leg'
import { CompassPath, LEGS, type Path } from './compass-path'

/** Each round cuts the slack by this factor: more means fewer rounds, with more candidates in each. */
const REFINEMENT = 2.5
/** So many pairs of candidates are left only by hours of standing still or of like circles, where nearly all tie. */
const CROWD_PAIRS = 8_000_000
/** In a crowd, paths within this share are a tie, or within `WIDEST_TIE_M` if that is less. */
const CROWD_TIE_SHARE = 1e-4
const WIDEST_TIE_M = 5

/** Splits shortcuts until none has more than `slackM`. */
function* refine(
    space: FixSpace,
    shortcuts: readonly Shortcut[],
    slackM: number,
): Job<Shortcut[]> {
    const fine: Shortcut[] = []
    const waiting = shortcuts.slice().reverse()
    for (let next = waiting.pop(); next; next = waiting.pop()) {
        if (next.slackM <= slackM) fine.push(next)
        else {
            const halves = next.halves ?? (yield* next.split(space))
            waiting.push(halves[1], halves[0])
        }
        if (space.pace.spend(3)) yield
    }
    return fine
}

/** The ends of the shortcuts, each with the most that it can gain by standing in for them. */
const stageOf = (shortcuts: readonly Shortcut[], gain: number): Stage => {
    const fixes: number[] = []
    const bonusM: number[] = []
    for (const { from, to, slackM } of shortcuts) {
        const last = fixes.length - 1
        if (last >= 0 && fixes[last] === from)
            bonusM[last] = Math.max(bonusM[last], gain * slackM)
        else {
            fixes.push(from)
            bonusM.push(gain * slackM)
        }
        fixes.push(to)
        bonusM.push(gain * slackM)
    }
    return { fixes, bonusM }
}

const reversed = ({ fixes, bonusM }: Stage): Stage => ({
    fixes: fixes.slice().reverse(),
    bonusM: bonusM.slice().reverse(),
})

function* sweep(
    space: FixSpace,
    stages: readonly Stage[],
    direction: number,
): Job<Arrivals[]> {
    const all: Arrivals[] = [{ metres: stages[0].fixes.map(() => 0), via: [] }]
    for (let at = 1; at < stages.length; at++) {
        all.push(
            yield* addLeg(
                space,
                stages[at - 1],
                all[at - 1],
                stages[at],
                direction,
            ),
        )
    }
    return all
}

/** The path that promises most, with its real length, or null if the stages cannot be flown in order. */
const mostPromising = (
    space: FixSpace,
    stages: readonly Stage[],
    forward: readonly Arrivals[],
): (Path & { promiseM: number }) | null => {
    const last = stages.length - 1
    let position = -1
    let promiseM = -Infinity
    forward[last].metres.forEach((metres, at) => {
        if (metres + stages[last].bonusM[at] <= promiseM) return
        promiseM = metres + stages[last].bonusM[at]
        position = at
    })
    if (position < 0) return null

    const path = { promiseM, fixes: [stages[last].fixes[position]], metres: 0 }
    for (let at = last; at > 0; at--) {
        position = forward[at].via[position]
        path.fixes.unshift(stages[at - 1].fixes[position])
        path.metres += space.metres(path.fixes[0], path.fixes[1])
    }
    return path
}

/** The shortcuts with an end on some path that may be longer than `floorM`. */
const survivors = (
    shortcuts: readonly Shortcut[],
    { fixes, bonusM }: Stage,
    before: Arrivals,
    after: Arrivals,
    floorM: number,
): Shortcut[] => {
    const last = fixes.length - 1
    const isAlive = (at: number): boolean =>
        before.metres[at] + bonusM[at] + after.metres[last - at] > floorM
    let position = 0
    return shortcuts.filter(({ from }) => {
        while (fixes[position] !== from) position++
        return isAlive(position) || isAlive(position + 1)
    })
}

/** The longest path through the fixes of some shortcuts, to within a few metres, however many tie. */
function* throughCrowd(
    space: FixSpace,
    shortcuts: Shortcut[],
    isFromTakeOff: boolean,
    promiseM: number,
): Job<Path> {
    const share = Math.min(CROWD_TIE_SHARE, WIDEST_TIE_M / promiseM)
    const compass = new CompassPath(space, isFromTakeOff, share)
    const isAlive = new Uint8Array(space.count)
    for (const { from, to } of shortcuts) isAlive.fill(1, from, to + 1)
    for (let fix = 0; fix < space.count; fix++)
        if (isAlive[fix]) yield* compass.add(fix, fix)
    return compass.path
}

/**
 * The longest path with a start in `starts` and four legs in `track`, or `known` if none is longer.
 *
 * Dynamic programming over the ends of the shortcuts bounds the best path
 * through each. Those that cannot win are dropped, the others are split, and
 * so on until none is left.
 */
function* longestPath(
    space: FixSpace,
    starts: Shortcut,
    track: Shortcut,
    known: Path,
): Job<Path> {
    let best = known
    let promiseM = LEGS * 2 * space.metres(0, space.farthest)
    let alive = [[starts], ...Array<Shortcut[]>(LEGS).fill([track])]
    while (alive.every(shortcuts => shortcuts.length > 0)) {
        const slackM = alive
            .flat()
            .reduce((most, each) => Math.max(most, each.slackM), 0)
        const refined: Shortcut[][] = []
        for (const shortcuts of alive)
            refined.push(yield* refine(space, shortcuts, slackM / REFINEMENT))

        // A turnpoint has two legs to gain on; the start and the finish have one.
        const stages = refined.map((shortcuts, at) =>
            stageOf(
                shortcuts,
                space.arcGrowth * (at === 0 || at === LEGS ? 1 : 2),
            ),
        )
        const pairs = stages
            .slice(1)
            .reduce(
                (sum, { fixes }, at) =>
                    sum + fixes.length * stages[at].fixes.length,
                0,
            )
        if (pairs > CROWD_PAIRS) {
            const found = yield* throughCrowd(
                space,
                alive.flat(),
                starts !== track,
                promiseM,
            )
            return found.metres > best.metres ? found : best
        }

        const forward = yield* sweep(space, stages, 1)
        const found = mostPromising(space, stages, forward)
        if (found && found.metres > best.metres) best = found

        if (!found || found.promiseM <= best.metres + TIE_M) break
        promiseM = found.promiseM

        const backward = yield* sweep(space, stages.map(reversed).reverse(), -1)
        const floorM = best.metres + TIE_M
        alive = refined.map((shortcuts, at) =>
            survivors(
                shortcuts,
                stages[at],
                forward[at],
                backward[LEGS - at],
                floorM,
            ),
        )
    }
    return best
}

export interface Paths {
    open: Path
    threeTp: Path
}

/** The longest path from take-off, and the longest from anywhere. */
export function* longestPaths(space: FixSpace): Job<Paths> {
    const none = { fixes: [], metres: 0 }
    if (space.count < 2) return { open: none, threeTp: none }
    const takeOff = yield* Shortcut.between(space, 0, 0)
    const track = yield* Shortcut.between(space, 0, space.count - 1)
    const open = yield* longestPath(space, takeOff, track, none)
    return { open, threeTp: yield* longestPath(space, track, track, open) }
}

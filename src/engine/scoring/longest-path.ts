import type { FixSpace } from './fix-space'
import type { Job } from '@vario/engine/job'
import type { Stretch } from './stretch'
import { type Arrivals, type Stage, addLeg } from './path-leg'

export interface Path {
    /** In flight order. A fix may repeat. */
    fixes: number[]
    metres: number
}

/** Each round cuts the slack by this factor: more means fewer rounds, with more candidates in each. */
const REFINEMENT = 2.5

/** Splits stretches until none has more than `slackM`. */
function* refine(
    space: FixSpace,
    stretches: readonly Stretch[],
    slackM: number,
): Job<Stretch[]> {
    const fine: Stretch[] = []
    const waiting = stretches.slice().reverse()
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

/** The ends of the stretches, each with the most that it can gain by standing in for them. */
const stageOf = (stretches: readonly Stretch[], gain: number): Stage => {
    const fixes: number[] = []
    const bonusM: number[] = []
    for (const { from, to, slackM } of stretches) {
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

/** The stretches with an end on some path that may be longer than `floorM`. */
const survivors = (
    stretches: readonly Stretch[],
    { fixes, bonusM }: Stage,
    before: Arrivals,
    after: Arrivals,
    floorM: number,
): Stretch[] => {
    const last = fixes.length - 1
    const isAlive = (at: number): boolean =>
        before.metres[at] + bonusM[at] + after.metres[last - at] > floorM
    let position = 0
    return stretches.filter(({ from }) => {
        while (fixes[position] !== from) position++
        return isAlive(position) || isAlive(position + 1)
    })
}

/** A path with its finish moved to whichever later fix, from `firstNew` on, makes it longest. */
export function* extended(
    space: FixSpace,
    path: Path,
    firstNew: number,
): Job<Path> {
    if (path.fixes.length < 2) return path
    const kept = path.fixes.slice(0, -1)
    const turnpoint = kept[kept.length - 1]
    const keptM = path.metres - space.metres(turnpoint, path.fixes[kept.length])
    let best = path
    for (let fix = firstNew; fix < space.count; fix++) {
        const metres = keptM + space.metres(turnpoint, fix)
        if (metres > best.metres) best = { fixes: [...kept, fix], metres }
        if (space.pace.spend(5)) yield
    }
    return best
}

/**
 * The longest path with its nth point in one of `choices[n]`, or `known` if
 * none beats that by `toleranceM`.
 *
 * Dynamic programming over the ends of the stretches bounds the best path
 * through each. Those that cannot win are dropped, the others are split, and
 * so on until none is left.
 */
export function* longestPath(
    space: FixSpace,
    choices: readonly (readonly Stretch[])[],
    known: Path,
    toleranceM: number,
): Job<Path> {
    const last = choices.length - 1
    let best = known
    let alive = choices
    while (alive.every(stretches => stretches.length > 0)) {
        const slackM = alive
            .flat()
            .reduce((most, each) => Math.max(most, each.slackM), 0)
        const refined: Stretch[][] = []
        for (const stretches of alive)
            refined.push(yield* refine(space, stretches, slackM / REFINEMENT))

        // A turnpoint has two legs to gain on; the start and the finish have one.
        const stages = refined.map((stretches, at) =>
            stageOf(
                stretches,
                space.arcGrowth * (at === 0 || at === last ? 1 : 2),
            ),
        )
        const forward = yield* sweep(space, stages, 1)
        const found = mostPromising(space, stages, forward)
        if (found && found.metres > best.metres) best = found

        if (!found || found.promiseM <= best.metres + toleranceM) break

        const backward = yield* sweep(space, stages.map(reversed).reverse(), -1)
        const floorM = best.metres + toleranceM
        alive = refined.map((stretches, at) =>
            survivors(
                stretches,
                stages[at],
                forward[at],
                backward[last - at],
                floorM,
            ),
        )
    }
    return best
}

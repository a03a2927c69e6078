import type { Cluster } from './cluster'
import type { FixSpace } from './fix-space'
import type { Job } from '@vario/engine/job'
import { greatestPerimeter } from './triangle-bound'
import { hasFaiShape } from './rules'
import { type Branch, BranchQueue } from './branch-queue'
import { Gap, type GapFinder } from './gaps'

export interface Triangle {
    /** In flight order. */
    fixes: [number, number, number]
    isFai: boolean
    perimeterM: number
    gap: Gap
    /** The perimeter less the gap. */
    metres: number
}

export interface TriangleQuest {
    isFai: boolean
    /** The greatest gap, as a share of the perimeter. Null asks for the greatest perimeter, closed or not. */
    closingShare: number | null
    /** Only longer triangles are of interest. */
    floorM: number
    toleranceM: number
    /** Triangles that were complete before this fix have been searched already. */
    firstNew: number
    /** The gaps as they were then. */
    oldGaps: GapFinder | null
}

/** A branch's gap is worth knowing only to this share of its size, since its perimeter is no better known. */
const GAP_PRECISION = 0.2
/**
 * Real flights need under half as many steps. A drawn figure, such as a perfect
 * spiral, has countless near ties: there a tie widens each time that these pass.
 */
const PATIENCE_STEPS = 5000
const WIDER_TIES_M = [2, 4, 8]

/** Beats of a ridge pass about this near. A triangle so well closed is not searched again for a better closing. */
export const OLD_GAP_TIE_M = 15

/**
 * A capsule's width loosens the bound on a perimeter, and its length hardly does.
 * It counts for more where the legs' shares are in question. Tuned on real flights.
 */
const LENGTH_WEIGHT = 0.1
const FAI_LENGTH_WEIGHT = 0.5

/** Trying a real triangle of each branch costs more than it saves. */
const TRIAL_INTERVAL = 4

const { max, min } = Math

/** Branch and bound, the most promising branch first. */
class TriangleSearch {
    private best: Triangle | null = null
    private floorM = NaN
    private toleranceM = NaN
    private readonly widerTiesM = [...WIDER_TIES_M]
    private branches = 0
    private widenAtStep: number
    private readonly queue = new BranchQueue()

    constructor(
        private readonly space: FixSpace,
        private readonly gaps: GapFinder,
        private readonly quest: TriangleQuest,
    ) {
        this.widenAtStep = space.pace.steps + PATIENCE_STEPS
        this.toleranceM = quest.toleranceM
        this.floorM = quest.floorM + quest.toleranceM
    }

    *run(root: Cluster): Job<Triangle | null> {
        const { space, gaps } = this
        const { oldGaps } = this.quest
        this.open(root, root, root, Gap.NONE)
        for (
            let branch = this.queue.next(this.floorM);
            branch;
            branch = this.queue.next(this.floorM)
        ) {
            if (space.pace.spend(80)) yield
            if (this.asksForGap(branch)) {
                while (!gaps.advance()) yield* gaps.unblock()
                if (!this.narrow(branch, gaps.answer)) continue
            }
            if (oldGaps && this.asksForOldGap(branch, oldGaps)) {
                while (!oldGaps.advance()) yield* oldGaps.unblock()
                if (oldGaps.answer.metres <= this.noWorseGapM(branch)) continue
            }
            if (!this.isWorthDividing(branch)) continue
            const vaguest = this.vaguestOf(branch)
            if (vaguest.sizeM < 0) continue
            if (!vaguest.low) yield* vaguest.split(space)
            const { a, b, c, gap } = branch
            if (vaguest === a) this.divide(a, b, c, gap)
            else if (vaguest === b) this.divide(b, c, a, gap)
            else this.divide(c, a, b, gap)
        }
        return this.best
    }

    /** Puts the question to the gap finder, unless the gap that the branch inherited still does. */
    private asksForGap({ a, b, c, gap, perimeterM, boundM }: Branch): boolean {
        const { closingShare, firstNew } = this.quest
        if (closingShare === null) return false
        const until = min(a.last, b.last, c.last)
        const since = max(a.first, b.first, c.first, firstNew)
        const toleranceM =
            GAP_PRECISION *
            max(
                1e-4,
                min(
                    max(a.sizeM, b.sizeM, c.sizeM),
                    boundM - this.floorM + this.toleranceM,
                ),
            )
        if (gap.closes(until, since) && gap.metres - gap.leastM <= toleranceM)
            return false
        const limitM = min(closingShare * perimeterM, perimeterM - this.floorM)
        this.gaps.ask(until, since, gap.leastM, toleranceM, limitM)
        return true
    }

    /** Triangles of old fixes that were already closed as well as they are now have nothing new to offer. */
    private asksForOldGap(branch: Branch, oldGaps: GapFinder): boolean {
        const { a, b, c } = branch
        const last = max(a.last, b.last, c.last)
        if (last >= this.quest.firstNew) return false
        const gapM = this.noWorseGapM(branch)
        oldGaps.ask(min(a.first, b.first, c.first), last, 0, gapM, gapM)
        return true
    }

    /** The longest old gap that is as good as any that the new fixes give a branch, or short enough to be a tie. */
    private noWorseGapM({ gap }: Branch): number {
        const tieM = min(
            OLD_GAP_TIE_M,
            (this.quest.closingShare ?? 0) * this.floorM,
        )
        return max(gap.leastM, tieM)
    }

    /** Now and then, tries one triangle of the branch, which may be as good as any. */
    private isWorthDividing({ a, b, c, gap, boundM }: Branch): boolean {
        const isOneTriangle = a.sizeM < 0 && b.sizeM < 0 && c.sizeM < 0
        if (isOneTriangle || ++this.branches % TRIAL_INTERVAL === 0)
            this.tryTriangle(fixIn(a, gap), fixIn(b, gap), fixIn(c, gap), gap)
        if (this.space.pace.steps >= this.widenAtStep) this.widenTies()
        return boundM > this.floorM
    }

    /** The cluster that leaves the bound loosest, which is the one to split. */
    private vaguestOf({ a, b, c, gap }: Branch): Cluster {
        const ofA = this.vagueness(a, gap)
        const ofB = this.vagueness(b, gap)
        const ofC = this.vagueness(c, gap)
        if (ofA >= ofB && ofA >= ofC) return a
        return ofB >= ofC ? b : c
    }

    private vagueness(
        { first, last, sizeM, radiusM }: Cluster,
        gap: Gap,
    ): number {
        if (sizeM < 0) return sizeM
        if (this.quest.closingShare !== null && !gap.closes(first, last))
            return sizeM
        return (
            radiusM +
            (this.quest.isFai ? FAI_LENGTH_WEIGHT : LENGTH_WEIGHT) *
                (sizeM - radiusM)
        )
    }

    private widenTies(): void {
        const toleranceM = max(this.toleranceM, this.widerTiesM.shift() ?? 0)
        this.floorM += toleranceM - this.toleranceM
        this.toleranceM = toleranceM
        this.widenAtStep += PATIENCE_STEPS
    }

    /** Gives a branch its own gap, and says whether it is still the one to work on. */
    private narrow(branch: Branch, gap: Gap): boolean {
        branch.gap = gap
        branch.boundM = this.closedLength(branch.perimeterM, gap.leastM)
        return branch.boundM > this.floorM && !this.queue.defers(branch)
    }

    private closedLength(perimeterM: number, gapM: number): number {
        const share = this.quest.closingShare ?? 1
        return gapM <= share * perimeterM ? perimeterM - gapM : 0
    }

    /** Splits `whole`. Where it stands for several corners, mirror images are left out. */
    private divide(whole: Cluster, b: Cluster, c: Cluster, gap: Gap): void {
        const { low, high } = whole
        if (!low || !high) return
        if (b !== whole && c !== whole) {
            this.open(low, b, c, gap)
            this.open(high, b, c, gap)
        } else if (b !== c) {
            const other = b === whole ? c : b
            this.open(low, low, other, gap)
            this.open(low, high, other, gap)
            this.open(high, high, other, gap)
        } else {
            this.open(low, low, low, gap)
            this.open(low, low, high, gap)
            this.open(low, high, high, gap)
            this.open(high, high, high, gap)
        }
    }

    private open(a: Cluster, b: Cluster, c: Cluster, gap: Gap): void {
        const { isFai, closingShare, firstNew } = this.quest
        if (closingShare === null && max(a.last, b.last, c.last) < firstNew)
            return
        const perimeterM = greatestPerimeter(
            a,
            b,
            c,
            isFai,
            this.floorM + gap.leastM,
        )
        const boundM = this.closedLength(perimeterM, gap.leastM)
        if (boundM <= this.floorM) return
        this.queue.add({ a, b, c, perimeterM, gap, boundM })
    }

    /** Keeps a real triangle if it is the best so far, closed by `near` if that fits it. */
    private tryTriangle(a: number, b: number, c: number, near: Gap): void {
        const { space, quest } = this
        const first = min(a, b, c)
        const third = max(a, b, c)
        const second = a + b + c - first - third
        if (second === first || second === third) return
        const out = space.metres(first, second)
        const across = space.metres(second, third)
        const back = space.metres(third, first)
        const perimeterM = out + across + back
        const bestM = this.floorM - this.toleranceM
        if (perimeterM - near.leastM <= bestM) return
        const isFai = hasFaiShape(out, across, back)
        if (quest.isFai && !isFai) return

        const fits = quest.closingShare === null || near.closes(first, third)
        const gap = fits ? near : new Gap(first, third, back, 0)
        const metres = this.closedLength(perimeterM, gap.metres)
        if (metres <= bestM) return
        this.best = {
            fixes: [first, second, third],
            isFai,
            perimeterM,
            gap,
            metres,
        }
        this.floorM = metres + this.toleranceM
    }
}

/** A fix of a cluster; if possible, one that lies between the ends of `gap`. */
const fixIn = ({ first, sample, last }: Cluster, gap: Gap): number => {
    if (sample < gap.start) return last
    return sample > gap.finish ? first : sample
}

/** The longest triangle that `quest` asks for, with its shortest gap, or null if none beats the floor. */
export function* longestTriangle(
    space: FixSpace,
    root: Cluster,
    gaps: GapFinder,
    quest: TriangleQuest,
): Job<Triangle | null> {
    const best = yield* new TriangleSearch(space, gaps, quest).run(root)
    if (!best || quest.closingShare === null) return best
    const gap = yield* gaps.find(best.fixes[0], best.fixes[2])
    return { ...best, gap, metres: best.perimeterM - gap.metres }
}

import type { Cluster } from './cluster'
import type { FixSpace } from './fix-space'
import type { Job } from '@vario/engine/job'
import type { PerimeterMemory } from './perimeter-memory'
import type { Tolerance } from './pace'
import { greatestPerimeter } from './triangle-bound'
import { hasFaiShape } from './rules'
import { vaguestOf } from './vagueness'
import { type Branch, BranchQueue } from './branch-queue'
import { Gap, type GapFinder } from './gaps'

export interface Triangle {
    /** In flight order. */
    fixes: [number, number, number]
    isFai: boolean
    perimeterM: number
    gap: Gap
    /** The perimeter, less the gap unless that is free. */
    metres: number
}

export interface TriangleQuest {
    isFai: boolean
    /** The greatest gap, as a share of the perimeter. Null asks for the greatest perimeter, closed or not. */
    closingShare: number | null
    /** A gap up to this closes any triangle, and costs nothing. */
    freeGapM: number
    /** Only longer triangles are of interest. */
    floorM: number
    tolerance: Tolerance
    /** The last answer to the same question. */
    known: Triangle | null
    memory: PerimeterMemory | null
    /** Triangles that were complete before this fix have been searched already. */
    firstNew: number
}

/** Trying a real triangle of each branch costs more than it saves. */
const TRIAL_INTERVAL = 4

/** So many branches of one search, about 3 MB, are followed up for the memory. */
const OPENED_LIMIT = 20_000

const { max, min } = Math

/** Branch and bound, the most promising branch first. */
class TriangleSearch {
    private best: Triangle | null = null
    private bestM = NaN
    /** What a branch has to promise. */
    private floorM = NaN
    private branches = 0
    private readonly firstStep: number
    private readonly queue = new BranchQueue()
    /** Parents before their parts. Filled only where there is a memory. */
    private readonly opened: Branch[] = []

    constructor(
        private readonly space: FixSpace,
        private readonly gaps: GapFinder,
        private readonly quest: TriangleQuest,
    ) {
        this.firstStep = space.pace.steps
        this.bestM = quest.floorM
        this.raiseFloor()
    }

    *run(root: Cluster): Job<Triangle | null> {
        const { space, gaps } = this
        const { known, firstNew } = this.quest
        if (known)
            this.tryTriangle(
                ...known.fixes,
                yield* gaps.find(known.fixes[0], firstNew),
            )
        this.open(root, root, root, null)
        for (
            let branch = this.queue.next(this.floorM);
            branch;
            branch = this.queue.next(this.floorM)
        ) {
            if (space.pace.spend(80)) {
                yield
                this.raiseFloor()
            }
            if (this.asksForGap(branch)) {
                while (!gaps.advance()) yield* gaps.unblock()
                if (!this.narrow(branch, gaps.answer)) continue
            }
            if (!this.isWorthDividing(branch)) continue
            const vaguest = vaguestOf(branch, this.quest.isFai)
            if (vaguest.sizeM < 0) continue
            if (!vaguest.low) yield* vaguest.split(space)
            const { a, b, c } = branch
            if (vaguest === a) this.divide(a, b, c, branch)
            else if (vaguest === b) this.divide(b, c, a, branch)
            else this.divide(c, a, b, branch)
        }
        yield* this.remember()
        return this.best
    }

    /** No branch has a greater perimeter than the greatest of its parts. */
    private *remember(): Job<void> {
        const { opened } = this
        for (let branch = opened.pop(); branch; branch = opened.pop()) {
            const { a, b, c, parent, partsM } = branch
            const perimeterM =
                partsM < 0 ? branch.perimeterM : min(branch.perimeterM, partsM)
            if (partsM >= 0) this.quest.memory?.keep(a, b, c, perimeterM)
            if (parent && parent.partsM < perimeterM) parent.partsM = perimeterM
            if (this.space.pace.spend(5)) yield
        }
    }

    /** Puts the question to the gap finder, unless the gap that the branch inherited still does. */
    private asksForGap({ a, b, c, gap, perimeterM }: Branch): boolean {
        const { closingShare, freeGapM, firstNew } = this.quest
        if (closingShare === null) return false
        const until = min(a.last, b.last, c.last)
        const since = max(a.first, b.first, c.first, firstNew)
        if (gap.closes(until, since) && (gap.isExact || gap.metres <= freeGapM))
            return false
        const limitM = max(
            freeGapM,
            min(closingShare * perimeterM, perimeterM - this.floorM),
        )
        this.gaps.ask(until, since, gap.leastM, limitM)
        return true
    }

    /** Now and then, tries one triangle of the branch, which may be as good as any. */
    private isWorthDividing({ a, b, c, gap, boundM }: Branch): boolean {
        const isOneTriangle = a.sizeM < 0 && b.sizeM < 0 && c.sizeM < 0
        if (isOneTriangle || ++this.branches % TRIAL_INTERVAL === 0)
            this.tryTriangle(fixIn(a, gap), fixIn(b, gap), fixIn(c, gap), gap)
        return boundM > this.floorM
    }

    private raiseFloor(): void {
        const steps = this.space.pace.steps - this.firstStep
        this.floorM = this.bestM + this.quest.tolerance(this.bestM, steps)
    }

    /** Gives a branch its own gap, and says whether it is still the one to work on. */
    private narrow(branch: Branch, gap: Gap): boolean {
        branch.gap = gap
        branch.boundM = this.closedLength(branch.perimeterM, gap.leastM)
        return branch.boundM > this.floorM && !this.queue.defers(branch)
    }

    private closedLength(perimeterM: number, gapM: number): number {
        if (gapM <= this.quest.freeGapM) return perimeterM
        const share = this.quest.closingShare ?? 1
        return gapM <= share * perimeterM ? perimeterM - gapM : 0
    }

    /** Splits `whole`. Where it stands for several corners, mirror images are left out. */
    private divide(
        whole: Cluster,
        b: Cluster,
        c: Cluster,
        parent: Branch,
    ): void {
        const { low, high } = whole
        if (!low || !high) return
        if (b !== whole && c !== whole) {
            this.open(low, b, c, parent)
            this.open(high, b, c, parent)
        } else if (b !== c) {
            const other = b === whole ? c : b
            this.open(low, low, other, parent)
            this.open(low, high, other, parent)
            this.open(high, high, other, parent)
        } else {
            this.open(low, low, low, parent)
            this.open(low, low, high, parent)
            this.open(low, high, high, parent)
            this.open(high, high, high, parent)
        }
    }

    private open(
        a: Cluster,
        b: Cluster,
        c: Cluster,
        parent: Branch | null,
    ): void {
        const { isFai, closingShare, freeGapM, firstNew, memory } = this.quest
        if (closingShare === null && max(a.last, b.last, c.last) < firstNew)
            return
        const gap = parent ? parent.gap : Gap.NONE
        const gapM =
            closingShare === null
                ? 0
                : max(
                      gap.leastM,
                      this.gaps.atLeast(
                          min(a.last, b.last, c.last),
                          max(a.first, b.first, c.first, firstNew),
                      ),
                  )
        let perimeterM = memory ? memory.recall(a, b, c) : Infinity
        if (perimeterM === Infinity)
            perimeterM = greatestPerimeter(
                a,
                b,
                c,
                isFai,
                this.floorM + (gapM <= freeGapM ? 0 : gapM),
            )
        const boundM = this.closedLength(perimeterM, gapM)
        if (boundM > this.floorM) {
            const branch = {
                a,
                b,
                c,
                perimeterM,
                gap,
                boundM,
                parent: memory && parent,
                partsM: -1,
            }
            this.queue.add(branch)
            if (memory && this.opened.length < OPENED_LIMIT) {
                this.opened.push(branch)
                return
            }
        }
        if (parent && parent.partsM < perimeterM) parent.partsM = perimeterM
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
        const { bestM } = this
        if (this.closedLength(perimeterM, near.leastM) <= bestM) return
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
        this.bestM = metres
        this.raiseFloor()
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
    const costM = gap.metres <= quest.freeGapM ? 0 : gap.metres
    return { ...best, gap, metres: best.perimeterM - costM }
}

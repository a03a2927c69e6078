import type { Cluster } from './cluster'
import type { FixSpace } from './fix-space'
import type { Job } from '@vario/engine/job'
import TinyQueue from 'tinyqueue'
import { greatestPerimeter } from './triangle-bound'
import { hasFaiShape } from './rules'
import type { Gap, GapFinder } from './gaps'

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
}

/** All triangles with a corner in each of three clusters, in any order. */
interface Branch {
    a: Cluster
    b: Cluster
    c: Cluster
    perimeterM: number
    /** None of them has a shorter gap. */
    gap: Gap
    /** None of them is longer. */
    boundM: number
}

/** Past this many waiting branches, about 20 MB, the search goes depth first, which needs no more room. */
const QUEUE_LIMIT = 200_000
const NO_GAP: Gap = { start: Infinity, finish: -1, metres: 0 }

/** Branch and bound, the most promising branch first. */
class TriangleSearch {
    private best: Triangle | null = null
    private floorM: number
    private readonly queue = new TinyQueue<Branch>(
        [],
        (p, q) => q.boundM - p.boundM,
    )
    private readonly stack: Branch[] = []

    constructor(
        private readonly space: FixSpace,
        private readonly gaps: GapFinder,
        private readonly quest: TriangleQuest,
    ) {
        this.floorM = quest.floorM + quest.toleranceM
    }

    *run(root: Cluster): Job<Triangle | null> {
        const { space, gaps, quest } = this
        this.open(root, root, root, NO_GAP)
        for (let branch = this.next(); branch; branch = this.next()) {
            if (space.pace.spend(80)) yield
            const { a, b, c } = branch
            if (quest.closingShare !== null) {
                const until = Math.min(a.last, b.last, c.last)
                const since = Math.max(
                    a.first,
                    b.first,
                    c.first,
                    quest.firstNew,
                )
                if (branch.gap.start > until || branch.gap.finish < since) {
                    const gap =
                        gaps.known(until, since) ??
                        (yield* gaps.find(until, since))
                    if (!this.narrow(branch, gap)) continue
                }
            }
            this.tryTriangle(a.sample, b.sample, c.sample, branch.gap)

            const widest = widestOf(a, b, c)
            if (widest.sizeM < 0 || branch.boundM <= this.floorM) continue
            if (!widest.low) yield* widest.split(space)
            if (widest === a) this.divide(a, b, c, branch.gap)
            else if (widest === b) this.divide(b, c, a, branch.gap)
            else this.divide(c, a, b, branch.gap)
        }
        return this.best
    }

    private next(): Branch | undefined {
        for (let branch = this.stack.pop(); branch; branch = this.stack.pop())
            if (branch.boundM > this.floorM) return branch
        const branch = this.queue.pop()
        return branch && branch.boundM > this.floorM ? branch : undefined
    }

    /** Gives a branch its own gap, and says whether it is still the one to work on. */
    private narrow(branch: Branch, gap: Gap): boolean {
        branch.gap = gap
        branch.boundM = this.boundOf(branch.perimeterM, gap)
        if (branch.boundM <= this.floorM) return false
        const rival = this.queue.peek()
        if (
            !rival ||
            rival.boundM <= branch.boundM ||
            this.queue.length >= QUEUE_LIMIT
        )
            return true
        this.queue.push(branch)
        return false
    }

    private boundOf(perimeterM: number, gap: Gap): number {
        const share = this.quest.closingShare ?? 1
        return gap.metres <= share * perimeterM ? perimeterM - gap.metres : 0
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
        if (
            closingShare === null &&
            Math.max(a.last, b.last, c.last) < firstNew
        )
            return
        const perimeterM = greatestPerimeter(
            a,
            b,
            c,
            isFai,
            this.floorM + gap.metres,
        )
        const boundM = this.boundOf(perimeterM, gap)
        if (boundM <= this.floorM) return
        const branch = { a, b, c, perimeterM, gap, boundM }
        if (this.queue.length < QUEUE_LIMIT) this.queue.push(branch)
        else this.stack.push(branch)
    }

    /** Keeps a real triangle if it is the best so far, closed by `near` if that fits it. */
    private tryTriangle(a: number, b: number, c: number, near: Gap): void {
        const { space, quest } = this
        const first = Math.min(a, b, c)
        const third = Math.max(a, b, c)
        const second = a + b + c - first - third
        if (second === first || second === third) return
        const out = space.metres(first, second)
        const across = space.metres(second, third)
        const back = space.metres(third, first)
        const perimeterM = out + across + back
        if (perimeterM - near.metres <= this.floorM) return
        const isFai = hasFaiShape(out, across, back)
        if (quest.isFai && !isFai) return

        const fits =
            quest.closingShare === null ||
            (near.start <= first && near.finish >= third)
        const gap = fits ? near : { start: first, finish: third, metres: back }
        const metres = this.boundOf(perimeterM, gap)
        if (metres <= this.floorM) return
        this.best = {
            fixes: [first, second, third],
            isFai,
            perimeterM,
            gap,
            metres,
        }
        this.floorM = metres + quest.toleranceM
    }
}

const widestOf = (a: Cluster, b: Cluster, c: Cluster): Cluster => {
    const wider = a.sizeM >= b.sizeM ? a : b
    return wider.sizeM >= c.sizeM ? wider : c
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

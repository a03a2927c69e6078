import { Cluster } from './cluster'
import type { FixSpace } from './fix-space'
import type { Job } from '@vario/engine/job'
import { PerimeterMemory } from './perimeter-memory'
import type { RuleSet } from '@vario/types/score'
import type { Tolerance } from './pace'
import { Gap, GapFinder } from './gaps'
import { type Triangle, longestTriangle } from './triangle-search'
import { multiplierUnder, trianglePoints } from './rules'

/** The best triangles of a track, as fixes of its `FixSpace`. */
export interface Triangles {
    free: Triangle | null
    fai: Triangle | null
    /** The triangle that is worth most: `free`, `fai` or a tightly closed one. */
    richest: Triangle | null
}

/** The fixes from `first` on to the next part. */
interface Part {
    first: number
    /** The cluster of this part and all before it. */
    cluster: Cluster
}

/** A part is merged into the one before once it has this share of its size, which keeps the parts few. */
const MERGE_SHARE = 1 / 8

/** Half a turn in a flight of 400 km is more than this. Without it, a ruler-straight track is searched fix by fix. */
const SMALLEST_TRIANGLE_SHARE = 1e-4

/** Keeps the best triangles of a growing track. Each update searches only those that use a new fix. */
export class TriangleOptimiser {
    best: Triangles = { free: null, fai: null, richest: null }

    /** The first fix that the last update took in. */
    firstNew = 0

    private readonly parts: Part[] = []
    /** For free and for FAI triangles. A track that is searched only once needs none. */
    private memories: PerimeterMemory[] = []
    private searched = 0
    private index: { root: Cluster; gaps: GapFinder } | null = null

    constructor(
        private readonly space: FixSpace,
        private readonly rules: RuleSet,
        private readonly tolerance: Tolerance,
    ) {}

    /** Takes in the fixes that the space has gained, and says whether there were any. */
    *update(): Job<boolean> {
        const { space } = this
        if (space.count < 2 || space.count === this.searched) return false
        yield* this.indexNewFixes()
        this.best = yield* this.triangles(
            SMALLEST_TRIANGLE_SHARE * space.metres(0, space.farthest),
        )
        return true
    }

    /** The longest triangle over `floorM` that the last update's fixes have made possible. */
    *newTriangle(
        isFai: boolean,
        closingShare: number | null,
        floorM: number,
        known: Triangle | null = null,
    ): Job<Triangle | null> {
        if (!this.index) return null
        // A search for unclosed triangles passes over the old ones, so it proves nothing about them.
        const memory =
            this.firstNew > 0 && closingShare !== null
                ? (this.memories[Number(isFai)] ??= new PerimeterMemory())
                : null
        return yield* longestTriangle(
            this.space,
            this.index.root,
            this.index.gaps,
            {
                isFai,
                closingShare,
                freeGapM: this.rules.freeGapM,
                floorM,
                tolerance: this.tolerance,
                known,
                memory,
                firstNew: this.firstNew,
            },
        )
    }

    /**
     * The triangle worth most, and over `points`, if the fixes that the space
     * has gained were flown. They are not taken in, so the space may lose them again.
     */
    *supposing(points: number, tolerance: Tolerance): Job<Triangle | null> {
        const { space, searched } = this
        if (!this.index || space.count === searched) return null
        const root = Cluster.join(
            this.index.root,
            yield* Cluster.of(space, searched, space.count - 1),
        )
        const trial = new TriangleOptimiser(space, this.rules, tolerance)
        trial.index = { root, gaps: new GapFinder(space, root, searched) }
        trial.firstNew = searched
        trial.memories = this.memories
        let richest: Triangle | null = null
        for (const closing of [...this.rules.closings].reverse())
            for (const isFai of [true, false]) {
                const toBeat = Math.max(points, this.worthOf(richest))
                const floorM = (1000 * toBeat) / multiplierUnder(closing, isFai)
                richest =
                    (yield* trial.newTriangle(isFai, closing.share, floorM)) ??
                    richest
            }
        return richest
    }

    worthOf(triangle: Triangle | null): number {
        if (!triangle) return 0
        const { isFai, perimeterM, gap } = triangle
        return trianglePoints(this.rules, isFai, perimeterM, gap.metres)
    }

    /** The shortest gap between a fix up to `until` and one from `since` on. */
    *gap(until: number, since: number): Job<Gap> {
        return this.index ? yield* this.index.gaps.find(until, since) : Gap.NONE
    }

    private *indexNewFixes(): Job<void> {
        const { parts, searched, space } = this
        let first = searched
        while (parts.length > 0) {
            const before = parts[parts.length - 1].first
            if (
                first < searched &&
                searched - first < MERGE_SHARE * (first - before)
            )
                break
            first = before
            parts.pop()
        }
        if (first < searched) yield* this.addPart(first, searched - 1)
        const root = yield* this.addPart(searched, space.count - 1)
        this.index = { root, gaps: new GapFinder(space, root, searched) }
        this.firstNew = searched
        this.searched = space.count
    }

    private *addPart(first: number, last: number): Job<Cluster> {
        const { parts, space } = this
        const own = yield* Cluster.of(space, first, last)
        const cluster =
            first > 0 ? Cluster.join(parts[parts.length - 1].cluster, own) : own
        parts.push({ first, cluster })
        return cluster
    }

    private *triangles(smallestM: number): Job<Triangles> {
        const [widest, ...tighter] = this.rules.closings
        let { free, fai, richest } = this.best
        free =
            (yield* this.newTriangle(
                false,
                widest.share,
                free?.metres ?? smallestM,
                free,
            )) ?? free
        if (free?.isFai) fai = free
        else if (free)
            fai =
                (yield* this.newTriangle(
                    true,
                    widest.share,
                    fai?.metres ?? smallestM,
                    fai,
                )) ?? fai
        if (fai && free && fai.metres > free.metres) free = fai

        for (const longest of [fai, free])
            if (this.worthOf(longest) > this.worthOf(richest)) richest = longest
        for (const closing of tighter)
            for (const isFai of [true, false]) {
                const floorM =
                    (1000 * this.worthOf(richest)) /
                    multiplierUnder(closing, isFai)
                const longestM = (isFai ? fai : free)?.metres ?? 0
                if (longestM <= floorM + 1e-6) continue
                richest =
                    (yield* this.newTriangle(
                        isFai,
                        closing.share,
                        floorM,
                        richest,
                    )) ?? richest
            }
        return { free, fai, richest }
    }
}

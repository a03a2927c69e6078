import { Cluster } from './cluster'
import type { FixSpace } from './fix-space'
import type { Job } from '@vario/engine/job'
import { PerimeterMemory } from './perimeter-memory'
import type { Tolerance } from './pace'
import { CLOSING_SHARE, TIGHT_CLOSING_SHARE, triangleMultiplier } from './rules'
import { Gap, GapFinder } from './gaps'
import { type Triangle, longestTriangle } from './triangle-search'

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

export const multiplierOf = ({ isFai, gap, perimeterM }: Triangle): number =>
    triangleMultiplier(isFai, gap.metres <= TIGHT_CLOSING_SHARE * perimeterM)

const worthOf = (triangle: Triangle | null): number =>
    triangle ? triangle.metres * multiplierOf(triangle) : 0

/** Keeps the best triangles of a growing track. Each update searches only those that use a new fix. */
export class TriangleOptimiser {
    best: Triangles = { free: null, fai: null, richest: null }

    /** The first fix that the last update took in. */
    firstNew = 0

    private readonly parts: Part[] = []
    /** For free and for FAI triangles. A track that is searched only once needs none. */
    private readonly memories: PerimeterMemory[] = []
    private searched = 0
    private index: { root: Cluster; gaps: GapFinder } | null = null

    constructor(
        private readonly space: FixSpace,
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
                floorM,
                tolerance: this.tolerance,
                known,
                memory,
                firstNew: this.firstNew,
            },
        )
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
        this.index = { root, gaps: new GapFinder(space, root) }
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
        let { free, fai, richest } = this.best
        free =
            (yield* this.newTriangle(
                false,
                CLOSING_SHARE,
                free?.metres ?? smallestM,
                free,
            )) ?? free
        if (free?.isFai) fai = free
        else if (free)
            fai =
                (yield* this.newTriangle(
                    true,
                    CLOSING_SHARE,
                    fai?.metres ?? smallestM,
                    fai,
                )) ?? fai
        if (fai && free && fai.metres > free.metres) free = fai

        for (const longest of [fai, free])
            if (worthOf(longest) > worthOf(richest)) richest = longest
        for (const isFai of [true, false]) {
            const floorM = worthOf(richest) / triangleMultiplier(isFai, true)
            const longestM = (isFai ? fai : free)?.metres ?? 0
            if (longestM <= floorM + 1e-6) continue
            richest =
                (yield* this.newTriangle(
                    isFai,
                    TIGHT_CLOSING_SHARE,
                    floorM,
                    richest,
                )) ?? richest
        }
        return { free, fai, richest }
    }
}

import { Cluster } from './cluster'
import type { FixSpace } from './fix-space'
import type { Job } from '@vario/engine/job'
import { Stretch } from './stretch'
import { CLOSING_SHARE, TIGHT_CLOSING_SHARE, triangleMultiplier } from './rules'
import { Gap, GapFinder } from './gaps'
import { type Path, extended, longestPath } from './longest-path'
import { type Triangle, longestTriangle } from './triangle-search'

/** The best routes of a track, as fixes of its `FixSpace`. */
export interface Optimum {
    open: Path
    threeTp: Path
    free: Triangle | null
    fai: Triangle | null
    /** The triangle that is worth most: `free`, `fai` or a tightly closed one. */
    richest: Triangle | null
}

/** The fixes from `first` on to the next part, indexed for both kinds of search. */
interface Part {
    first: number
    stretch: Stretch
    /** The cluster of this part and all before it. */
    cluster: Cluster
}

/** A part is merged into the one before once it has this share of its size, which keeps the parts few. */
const MERGE_SHARE = 1 / 8
/**
 * The first minutes stay a part of their own. On a ridge they close all later
 * triangles, which then need no second look as the pilot passes by again.
 */
const OPENING_FIXES = 300

/** Half a turn in a flight of 400 km is more than this. Without it, a ruler-straight track is searched fix by fix. */
const SMALLEST_TRIANGLE_SHARE = 1e-4

const NO_PATH: Path = { fixes: [0], metres: 0 }

export const multiplierOf = ({ isFai, gap, perimeterM }: Triangle): number =>
    triangleMultiplier(isFai, gap.metres <= TIGHT_CLOSING_SHARE * perimeterM)

const worthOf = (triangle: Triangle | null): number =>
    triangle ? triangle.metres * multiplierOf(triangle) : 0

/** Keeps the best routes of a growing track. Each update searches only routes that use a new fix. */
export class Optimiser {
    optimum: Optimum = {
        open: NO_PATH,
        threeTp: NO_PATH,
        free: null,
        fai: null,
        richest: null,
    }

    /** The first fix that the last update took in. */
    firstNew = 0

    private readonly parts: Part[] = []
    private searched = 0
    private oldGaps: GapFinder | null = null
    private index: { root: Cluster; gaps: GapFinder } | null = null

    /** `toleranceFor` says how far short of the best a route of some length may be. */
    constructor(
        readonly space: FixSpace,
        private readonly toleranceFor: (metres: number) => number,
    ) {}

    /** Takes in new fixes, and says whether there were any. */
    *update(): Job<boolean> {
        yield* this.space.catchUp()
        if (this.space.count < 2 || this.space.count === this.searched)
            return false
        yield* this.indexNewFixes()
        const paths = yield* this.paths()
        const triangles = yield* this.triangles(
            SMALLEST_TRIANGLE_SHARE * paths.open.metres,
        )
        this.optimum = { ...paths, ...triangles }
        return true
    }

    /** The longest triangle over `floorM` that the last update's fixes have made possible. */
    *newTriangle(
        isFai: boolean,
        closingShare: number | null,
        floorM: number,
    ): Job<Triangle | null> {
        if (!this.index) return null
        return yield* longestTriangle(
            this.space,
            this.index.root,
            this.index.gaps,
            {
                isFai,
                closingShare,
                floorM,
                toleranceM: this.toleranceFor(floorM),
                firstNew: this.firstNew,
                oldGaps: this.oldGaps,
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
            if (before === 0 && first >= OPENING_FIXES) break
            first = before
            parts.pop()
        }
        if (first < searched) yield* this.addPart(first, searched - 1)
        const root = yield* this.addPart(searched, space.count - 1)
        this.oldGaps = this.index?.gaps ?? null
        this.index = { root, gaps: new GapFinder(space, root) }
        this.firstNew = searched
        this.searched = space.count
    }

    private *addPart(first: number, last: number): Job<Cluster> {
        const { parts, space } = this
        const own = yield* Cluster.of(space, first, last)
        const cluster =
            first > 0 ? Cluster.join(parts[parts.length - 1].cluster, own) : own
        const stretch = yield* Stretch.between(
            space,
            Math.max(0, first - 1),
            last,
        )
        parts.push({ first, stretch, cluster })
        return cluster
    }

    private *paths(): Job<Pick<Optimum, 'open' | 'threeTp'>> {
        const { space, optimum } = this
        const takeOff = [yield* Stretch.between(space, 0, 0)]
        const anywhere = this.parts.map(part => part.stretch)
        const rest = [anywhere, anywhere, anywhere, anywhere.slice(-1)]
        const toleranceM = this.toleranceFor(optimum.open.metres)
        const knownOpen = yield* extended(space, optimum.open, this.firstNew)
        const open = yield* longestPath(
            space,
            [takeOff, ...rest],
            knownOpen,
            toleranceM,
        )
        let known = yield* extended(space, optimum.threeTp, this.firstNew)
        if (open.metres > known.metres) known = open
        const threeTp = yield* longestPath(
            space,
            [anywhere, ...rest],
            known,
            toleranceM,
        )
        return { open, threeTp }
    }

    private *triangles(
        smallestM: number,
    ): Job<Pick<Optimum, 'free' | 'fai' | 'richest'>> {
        let { free, fai, richest } = this.optimum
        free =
            (yield* this.newTriangle(
                false,
                CLOSING_SHARE,
                free?.metres ?? smallestM,
            )) ?? free
        if (free?.isFai) fai = free
        else if (free)
            fai =
                (yield* this.newTriangle(
                    true,
                    CLOSING_SHARE,
                    fai?.metres ?? smallestM,
                )) ?? fai
        if (fai && free && fai.metres > free.metres) free = fai

        for (const longest of [fai, free])
            if (worthOf(longest) > worthOf(richest)) richest = longest
        for (const isFai of [true, false]) {
            const floorM = worthOf(richest) / triangleMultiplier(isFai, true)
            const longestM = (isFai ? fai : free)?.metres ?? 0
            if (longestM <= floorM + 1e-6) continue
            richest =
                (yield* this.newTriangle(isFai, TIGHT_CLOSING_SHARE, floorM)) ??
                richest
        }
        return { free, fai, richest }
    }
}

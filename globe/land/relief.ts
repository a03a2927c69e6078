import { COARSE_PER_DEGREE } from '@vario/engine/terrain/coarse-layer'
import { boundsOverlap } from '@vario/engine/geo/bounds'
import { ceilingUnder } from './ceiling'
import { isSurveyed } from '@vario/engine/terrain/surveys'
import { resample } from './resample'
import type { Bounds, LatLon } from '@vario/types/geo'
import {
    SHEET_SIDE,
    heightOf,
    sheetBounds,
    waterOf,
} from '@vario/formats/globe/sheet'
import type { SheetAddress, Survey } from '@vario/formats/globe/messages'

/** Samples in a degree. Each falls on samples of the .hgt tiles, so that shading shows no moiré. */
const DETAILS = [3600, 1200, 600, 300, 150, 75]
/** An area gets up to this many samples across: more would keep the app busy, and hardly show. */
const SAMPLES_ACROSS = 150
/** An area wider than this is seen from space, where heights don't show. */
const FLAT_FROM_DEG = 12
/** About 17 MB. */
const SHEETS_KEPT = 600

export interface Patch {
    /** North row first. */
    heights: Float32Array
    /** From 0 on land to 1 on water. */
    water: Float32Array
    /** From 0 where a tile covers the ground to 1 where only the coarse layer does. */
    coarse: Float32Array
}

const keyOf = ({ perDegree, column, row }: SheetAddress): string =>
    `${perDegree}/${column}/${row}`

/** The sheet that holds a sample. `x` may lie beyond the date line. */
const sheetAt = (perDegree: number, x: number, y: number): SheetAddress => {
    const columns = (360 * perDegree) / SHEET_SIDE
    return {
        perDegree,
        column: (Math.floor(x / SHEET_SIDE) + columns) % columns,
        row: Math.floor(y / SHEET_SIDE),
    }
}

const placeInSheet = (x: number, y: number): number =>
    (y % SHEET_SIDE) * SHEET_SIDE + ((x + SHEET_SIDE) % SHEET_SIDE)

/** The ground of the whole world, asked from the app a sheet at a time. */
export class Relief {
    private readonly asked = new Map<string, Promise<Int16Array>>()
    private readonly loaded = new Map<string, Int16Array>()
    private readonly ceilingAt: ReturnType<typeof ceilingUnder>

    constructor(
        private readonly ask: (sheet: SheetAddress) => Promise<Int16Array>,
        private readonly surveys: readonly Survey[],
        fixes: readonly (LatLon & { altM: number })[],
    ) {
        this.ceilingAt = ceilingUnder(
            fixes.filter(({ lat, lon }) => !isSurveyed(surveys, lat, lon)),
        )
    }

    /** `side` × `side` samples from corner to corner of `bounds`. */
    async patch(bounds: Bounds, side: number): Promise<Patch> {
        const spanDeg = bounds.north - bounds.south
        if (spanDeg > FLAT_FROM_DEG) {
            const level = new Float32Array(side * side)
            return { heights: level, water: level, coarse: level }
        }
        const perDegree = this.detailFor(bounds)
        const x = (bounds.west + 180) * perDegree
        const y = (90 - bounds.north) * perDegree
        const left = Math.floor(x) - 1
        const top = Math.floor(y) - 1
        const width = Math.ceil(spanDeg * perDegree) + 5
        const samples = await this.stitch(perDegree, left, top, width)
        const step = (spanDeg * perDegree) / (side - 1)
        const smooth = (
            valueOf: (sample: number, at: number) => number,
        ): Float32Array =>
            resample(
                new Float32Array(samples).map(valueOf),
                width,
                { first: x - left, step, count: side },
                { first: y - top, step, count: side },
            )
        const surveys = this.surveysAt(perDegree, bounds)
        const coarseAt = (_: number, at: number): number =>
            isSurveyed(
                surveys,
                90 - (top + Math.floor(at / width)) / perDegree,
                (left + (at % width)) / perDegree - 180,
            )
                ? 0
                : 1
        return {
            heights: smooth(heightOf),
            water: smooth(waterOf),
            coarse: smooth(coarseAt),
        }
    }

    async heightAt({ lat, lon }: LatLon): Promise<number> {
        const point = { south: lat, north: lat, west: lon, east: lon }
        return (await this.patch(point, 2)).heights[0]
    }

    /** Resolves when the app has answered all that was asked so far. */
    async answered(): Promise<void> {
        await Promise.all(this.asked.values())
    }

    /** At once, from the finest sheet that has arrived. */
    roughHeightAt({ lat, lon }: LatLon): number {
        for (const perDegree of [...DETAILS, COARSE_PER_DEGREE]) {
            const x = Math.round((lon + 180) * perDegree)
            const y = Math.round((90 - lat) * perDegree)
            const sheet = this.loaded.get(keyOf(sheetAt(perDegree, x, y)))
            if (sheet) return heightOf(sheet[placeInSheet(x, y)])
        }
        return 0
    }

    private surveysIn(bounds: Bounds): Survey[] {
        return this.surveys.filter(each => boundsOverlap(each.bounds, bounds))
    }

    /** The coarse sheets serve only where no tile does, and from far away. */
    private surveysAt(perDegree: number, bounds: Bounds): readonly Survey[] {
        return perDegree === COARSE_PER_DEGREE ? [] : this.surveysIn(bounds)
    }

    private detailFor(bounds: Bounds): number {
        const finest = Math.min(
            SAMPLES_ACROSS / (bounds.north - bounds.south),
            Math.max(...this.surveysIn(bounds).map(each => each.perDegree)),
        )
        return DETAILS.find(detail => detail <= finest) ?? COARSE_PER_DEGREE
    }

    /** A square of samples, out of up to nine sheets. */
    private async stitch(
        perDegree: number,
        left: number,
        top: number,
        width: number,
    ): Promise<Int16Array> {
        const samples = new Int16Array(width * width)
        const copies: Promise<void>[] = []
        for (let row = 0; row < width; row++) {
            const y = Math.min(Math.max(0, top + row), 180 * perDegree - 1)
            for (let done = 0; done < width;) {
                const from = placeInSheet(left + done, y)
                const to = row * width + done
                const count = Math.min(
                    width - done,
                    SHEET_SIDE - (from % SHEET_SIDE),
                )
                copies.push(
                    this.sheet(sheetAt(perDegree, left + done, y)).then(sheet =>
                        samples.set(sheet.subarray(from, from + count), to),
                    ),
                )
                done += count
            }
        }
        await Promise.all(copies)
        return samples
    }

    private sheet(address: SheetAddress): Promise<Int16Array> {
        const key = keyOf(address)
        const known = this.asked.get(key)
        if (known) return known
        if (this.asked.size >= SHEETS_KEPT) {
            const [oldest] = this.asked.keys()
            this.asked.delete(oldest)
            this.loaded.delete(oldest)
        }
        const sheet = this.ask(address).then(samples => {
            this.lowerCoarseGround(address, samples)
            if (this.asked.has(key)) this.loaded.set(key, samples)
            return samples
        })
        this.asked.set(key, sheet)
        return sheet
    }

    private lowerCoarseGround(
        address: SheetAddress,
        samples: Int16Array,
    ): void {
        const { perDegree } = address
        const bounds = sheetBounds(address)
        const surveys = this.surveysAt(perDegree, bounds)
        samples.forEach((sample, at) => {
            const lat = bounds.north - Math.floor(at / SHEET_SIDE) / perDegree
            const lon = bounds.west + (at % SHEET_SIDE) / perDegree
            if (isSurveyed(surveys, lat, lon)) return
            const ceilingM = Math.floor(this.ceilingAt(lat, lon))
            if (heightOf(sample) > ceilingM)
                samples[at] = 2 * ceilingM + waterOf(sample)
        })
    }
}

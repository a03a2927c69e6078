import type { NamedPlace } from '@vario/types/places'
import type { Stores } from '@vario/types/runtime'
import { boundsAround } from '@vario/engine/geo/sphere'
import { nearestOf } from '@vario/engine/places/choose'
import { reportError } from '@vario/services/core/faults'
import { runJob } from '@vario/services/core/jobs'
import type { Bounds, LatLon } from '@vario/types/geo'
import { cellsIn, decodeCell, readCell } from '@vario/formats/towns'
import { loadOnce, takeTurns } from '@vario/services/core/promises'

/** A long flight's map. A wider one has no towns. */
const MAX_CELLS = 64
/** In empty country, a town farther off says nothing about a place. */
const NEAR_M = 20_000

/** Take-offs within about 200 m share their town. */
const spotOf = ({ lat, lon }: LatLon): number =>
    Math.round(lat * 500) * 1e6 + Math.round(lon * 500)

/** The towns inside the app. Nothing is read until a region is asked for, and without the file there are just no names. */
export class Towns {
    private readonly open
    /** The one used longest ago comes first. */
    private readonly cells = new Map<number, Promise<NamedPlace[]>>()
    private readonly names = new Map<number, string | null>()
    private readonly inTurn = takeTurns()

    constructor(stores: Stores) {
        this.open = loadOnce(() => stores.openTowns())
    }

    /** Those of every cell that `bounds` touches. */
    async around(bounds: Bounds): Promise<NamedPlace[]> {
        const { south, west, north, east } = bounds
        if ((north - south + 1) * (east - west + 1) > MAX_CELLS) return []
        let towns: NamedPlace[] = []
        for (const cell of cellsIn(bounds))
            towns = towns.concat(await this.inCell(cell))
        return towns
    }

    /** Looks up the nearest town of each point, for `nameNear`. */
    async learn(points: readonly LatLon[]): Promise<void> {
        for (const point of points) {
            if (this.names.has(spotOf(point))) continue
            const towns = await this.around(boundsAround(point, NEAR_M))
            const nearest =
                towns.length > 0
                    ? await runJob(nearestOf(towns, point, NEAR_M))
                    : null
            this.names.set(spotOf(point), nearest?.name ?? null)
        }
    }

    /** The same for a whole book, one call after another. True if anything was new. */
    learnInTurn(points: readonly LatLon[]): Promise<boolean> {
        const known = this.names.size
        return this.inTurn(async () => {
            await this.learn(points)
            return this.names.size > known
        })
    }

    nameNear(point: LatLon): string | null {
        return this.names.get(spotOf(point)) ?? null
    }

    private inCell(cell: number): Promise<NamedPlace[]> {
        const towns = this.cells.get(cell) ?? this.read(cell)
        this.cells.delete(cell)
        this.cells.set(cell, towns)
        if (this.cells.size > MAX_CELLS)
            this.cells.delete([...this.cells.keys()][0])
        return towns
    }

    private async read(cell: number): Promise<NamedPlace[]> {
        try {
            const file = await this.open()
            return file
                ? await runJob(decodeCell(await readCell(file, cell), cell))
                : []
        } catch (error) {
            reportError(error, 'Town names')
            this.cells.delete(cell)
            return []
        }
    }
}

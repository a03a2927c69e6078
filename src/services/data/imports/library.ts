import { BoxIndex } from '@vario/engine/geo/box-index'
import { observable } from '@vario/services/core/observable'
import { runJob } from '@vario/services/core/jobs'
import { tilesForAglLimits } from '@vario/engine/airspace/agl-tiles'
import type { AeroData, DataKind, Route, Waypoint } from '@vario/types/aero'
import {
    type AirspaceIndex,
    indexAirspaces,
} from '@vario/engine/airspace/airspace-index'
import { type LaunchIndex, indexLaunches } from '@vario/engine/book/sites'
import {
    type ObstacleIndex,
    indexObstacles,
} from '@vario/engine/obstacles/obstacle-index'

/** Everything imported, ready for use. A part is a new object only when it has changed. */
export interface AeroLibrary {
    airspaces: AirspaceIndex
    classCounts: ReadonlyMap<string, number>
    /** The tiles under airspaces with a limit above the ground, and how many each has. */
    aglTiles: ReadonlyMap<string, number>
    obstacles: ObstacleIndex
    obstacleCount: number
    waypoints: readonly Waypoint[]
    launches: LaunchIndex
    routes: readonly Route[]
    /** False until the stored files have been read, shortly after start-up. */
    ready: boolean
    /** Why a stored file could not be loaded, by its id. */
    faults: Readonly<Record<string, string>>
}

const joined = <Item>(lists: Item[][]): Item[] =>
    lists.length === 1 ? lists[0] : ([] as Item[]).concat(...lists)

/** The imported airspace, obstacles and waypoints that are in use. Too large for the Redux store. */
export class Library {
    readonly contents = observable<AeroLibrary>({
        airspaces: new BoxIndex(),
        classCounts: new Map(),
        aglTiles: new Map(),
        obstacles: new BoxIndex(),
        obstacleCount: 0,
        waypoints: [],
        launches: new BoxIndex(),
        routes: [],
        ready: false,
        faults: {},
    })

    change(part: Partial<AeroLibrary>): void {
        this.contents.set({ ...this.contents.get(), ...part })
    }

    /** Puts the contents of all files of one kind into use. The old ones serve until that is done. */
    async publish(kind: DataKind, contents: AeroData[]): Promise<void> {
        if (kind === 'airspace') {
            const airspaces = joined(contents.map(data => data.airspaces))
            const classCounts = new Map<string, number>()
            for (const airspace of airspaces)
                classCounts.set(
                    airspace.class,
                    (classCounts.get(airspace.class) ?? 0) + 1,
                )
            this.change({
                airspaces: await runJob(indexAirspaces(airspaces)),
                classCounts,
                aglTiles: await runJob(tilesForAglLimits(airspaces)),
            })
        } else if (kind === 'obstacles') {
            const obstacles = joined(contents.map(data => data.obstacles))
            this.change({
                obstacles: await runJob(indexObstacles(obstacles)),
                obstacleCount: obstacles.length,
            })
        } else {
            const waypoints = joined(contents.map(data => data.waypoints))
            this.change({
                waypoints,
                launches: await runJob(indexLaunches(waypoints)),
                routes: joined(contents.map(data => data.routes)),
            })
        }
    }
}

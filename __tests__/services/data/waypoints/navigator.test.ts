import type { LatLon } from '@vario/types/geo'
import { namedFile } from '../../../../fixtures/files'
import { offset } from '../../../../fixtures/aero'
import { type App, Phone } from '../../../support/phone'
import {
    activateRoute,
    deleteRoute,
    enableWaypoints,
    saveRoute,
} from '@vario/services/data/waypoints/routes'

const NOON = Date.UTC(2026, 5, 20, 12)
const HOUR = 3_600_000

const point = (name: string, northM: number) => ({
    ...offset(northM),
    id: name,
    name,
    elevM: 500,
    description: '',
})
const [A, B, C] = [point('A', 0), point('B', 5000), point('C', 9000)]
const ROUTE = { id: 'own', name: 'There and back', waypoints: [A, B, C, A] }

/** A task file: each point with its distance north, and its radius. */
const task = (...points: [string, number, number][]) =>
    namedFile(
        'task.xctsk',
        JSON.stringify({
            taskType: 'CLASSIC',
            version: 1,
            turnpoints: points.map(([name, northM, radius]) => ({
                radius,
                waypoint: { name, ...offset(northM), altSmoothed: 500 },
            })),
        }),
    )

let phone: Phone
let app: App
let now: jest.SpyInstance

const targetName = () => app.status.target.get()?.name ?? null
const at = (position: LatLon, t = NOON, airborne = true) => {
    app.logging.logger.emit(airborne ? 'flightBegan' : 'flightEnded', [])
    app.second({ t, position })
}
const restart = async () => void (app = await phone.launch())
const flyRoute = async () => {
    await saveRoute(app.settings, ROUTE)
    await activateRoute(app.settings, ROUTE.id)
    at(A)
}
const flyTask = async () => {
    const file = await app.dataFiles.add(
        task(['Launch', 0, 400], ['Peak', 8000, 3000], ['Goal', 20_000, 400]),
    )
    await activateRoute(app.settings, app.library.contents.get().routes[0].id)
    at(A)
    return file
}

beforeEach(async () => {
    now = jest.spyOn(Date, 'now').mockReturnValue(NOON)
    phone = new Phone()
    await restart()
})
afterEach(() => now.mockRestore())

describe('along a route', () => {
    it('advances at 400 m with a sound, in order, and stays on the last point', async () => {
        await flyRoute()
        const seen = [9000, 4590, 4610, 5000, 8700, 0, 0].map(northM => {
            at(offset(northM))
            return `${app.navigator.stop.get()} ${targetName()}`
        })
        expect(seen).toEqual(['1 B', '1 B', '2 C', '2 C', '3 A', '3 A', '3 A'])
        expect(app.heard()).toEqual(Array(3).fill('turnpoint'))
    })

    it("advances at a task's own radius", async () => {
        await flyTask()
        at(offset(4990))
        expect(targetName()).toBe('Peak')
        at(offset(5010))
        expect(targetName()).toBe('Goal')
    })

    it('is stepped by hand, and rejoined where a point of it is chosen on the map', async () => {
        await flyRoute()
        app.navigator.aimAtStop(2)
        expect(targetName()).toBe('C')
        app.status.target.set({ ...A, kind: 'waypoint' })
        expect(app.navigator.stop.get()).toBe(3)

        app.status.target.set({ ...B, name: 'Map point', kind: 'point' })
        at(B)
        expect([targetName(), app.navigator.stop.get()]).toEqual([
            'Map point',
            null,
        ])
    })

    it('follows an edit, and ends with the route or with waypoints', async () => {
        await flyRoute()
        const moved = point('B', 6000)
        await saveRoute(app.settings, { ...ROUTE, waypoints: [A, C, moved] })
        expect(app.status.target.get()).toMatchObject({
            name: 'B',
            lat: moved.lat,
        })
        expect(app.navigator.stop.get()).toBe(2)
        await enableWaypoints(app.settings, false)
        expect(targetName()).toBeNull()
        await enableWaypoints(app.settings, true)
        expect(targetName()).toBe('A')
        await deleteRoute(app.settings, ROUTE.id)
        expect(targetName()).toBeNull()
    })

    it('is saved once by two presses', async () => {
        await Promise.all([1, 2].map(() => saveRoute(app.settings, ROUTE)))
        expect(app.settings.routes.get()).toEqual([ROUTE])
    })
})

describe('when its file changes', () => {
    it("a task's point moves with it", async () => {
        const file = await flyTask()
        await app.dataFiles.add(
            task(['Launch', 0, 400], ['Peak', 15_000, 1000]),
            { replacing: file },
        )
        expect(app.status.target.get()).toMatchObject({
            name: 'Peak',
            lat: expect.closeTo(offset(15_000).lat, 5),
        })
    })

    it.each([
        { northM: 8300, follows: true },
        { northM: 80_000, follows: false },
    ])(
        'a waypoint that is now at $northM m is followed: $follows',
        async ({ northM, follows }) => {
            const file = await app.dataFiles.add(task(['Peak', 8000, 400]))
            app.navigator.aimAt(app.library.contents.get().waypoints[0])
            await app.dataFiles.add(task(['Peak', northM, 400]), {
                replacing: file,
            })
            expect(app.status.target.get()?.lat).toEqual(
                follows ? expect.closeTo(offset(northM).lat, 5) : undefined,
            )
            expect(app.bannerTexts()).toHaveLength(follows ? 0 : 1)
        },
    )

    it('a removed one is no target, and the pilot is told', async () => {
        await app.dataFiles.remove(await flyTask())
        expect(targetName()).toBeNull()
        expect(app.bannerTexts()).toEqual([
            'No target: Peak is no longer among your waypoints.',
        ])
    })

    it('a site is followed likewise', async () => {
        const site = { ...B, kind: 'landing' as const }
        await app.settings.sites.set([site])
        app.status.target.set({ ...site, kind: 'site' })
        await app.settings.sites.set([{ ...site, name: 'Meadow', elevM: 640 }])
        expect(app.status.target.get()).toMatchObject({
            name: 'Meadow',
            elevM: 640,
        })
        await app.settings.sites.set([])
        expect(targetName()).toBeNull()
    })
})

describe('over time', () => {
    const POINT = { ...C, name: 'Map point', kind: 'point' as const }

    it('a restart in flight keeps the place in a task', async () => {
        await flyTask()
        at(offset(6000))
        await restart()
        at(offset(0), NOON + 60_000, false)
        expect([targetName(), app.navigator.stop.get()]).toEqual(['Goal', 2])
    })

    it('a restart in the eleventh hour of a flight keeps its target', async () => {
        app.status.target.set(POINT)
        for (let hour = 0; hour <= 11; hour++) {
            now.mockReturnValue(NOON + hour * HOUR)
            at(A, NOON + hour * HOUR)
        }
        await restart()
        at(A, NOON + 11 * HOUR + 60_000, false)
        expect(targetName()).toBe('Map point')
    })

    it.each([true, false])(
        'the next day has no target, and its route begins anew (restarted: %s)',
        async isRestarted => {
            const nextDay = async (days: number) => {
                now.mockReturnValue(NOON + days * 22 * HOUR)
                if (isRestarted) await restart()
                at(offset(487_000), Date.now(), false)
            }
            app.status.target.set(POINT)
            await nextDay(1)
            expect(targetName()).toBeNull()
            await flyRoute()
            expect(targetName()).toBe('B')
            await nextDay(2)
            expect(targetName()).toBe('A')
        },
    )

    it.each([-30 * 24 * HOUR, -HOUR, 30 * 24 * HOUR])(
        'a target chosen before a replay holds for it, but not for one %d ms from it',
        laterMs => {
            const then = NOON - 400 * 24 * HOUR
            app.status.target.set(POINT)
            app.computer.reset()
            at(A, then, false)
            at(A, then + 1000)
            expect(targetName()).toBe('Map point')
            app.computer.reset()
            at(A, then + laterMs, false)
            expect(targetName()).toBeNull()
        },
    )
})

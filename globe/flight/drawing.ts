import type { CameraMode } from '@vario/formats/globe/messages'
import type { FlightPath } from './path'
import type { Scene } from 'cesium'
import type { Fix, GlobeFlight } from './read-kml'
import { bearingDeg, distanceM, travel } from '@vario/engine/geo/sphere'
import { createWing, placeWing } from './wing'
import { curtainUnder, lineThrough } from './lines'

/** A straight leg would cut through the Earth, so it is drawn in steps along its great circle. */
const ROUTE_STEP_M = 2000
/** While following, the curtain and the hint of the way ahead reach this far. */
const NEARBY_S = 240
/** Among several pilots, each draws a bold line this far back. */
const TRAIL_S = 900
/** A start so early that no part of the flight has faded. */
const LONG_AGO_S = -1e6

const routeFixes = ({ route, routeColor }: GlobeFlight): Fix[] =>
    route.slice(1).flatMap((to, leg) => {
        const from = route[leg]
        const lengthM = distanceM(from, to)
        const steps = Math.ceil((lengthM + 1) / ROUTE_STEP_M)
        return Array.from({ length: steps + 1 }, (_, step) => ({
            ...travel(from, bearingDeg(from, to), (lengthM * step) / steps),
            altM: from.altM + ((to.altM - from.altM) * step) / steps,
            t: 0,
            color: routeColor,
        }))
    })

/** Adds the flight to the scene, and gives a function that shows it at a moment. */
export const drawFlight = (
    scene: Scene,
    flight: GlobeFlight,
    path: FlightPath,
): ((t: number, camera: CameraMode, isWhole: boolean) => void) => {
    const flown = { fromS: LONG_AGO_S, toS: 0 }
    const hinted = { ...flown }
    const veiled = { ...flown, opacity: 0 }
    const track = lineThrough(path.fixes)
    const route = flight.route.length > 1 && lineThrough(routeFixes(flight))
    const routeLines = route
        ? [
              { widthPx: 3.2, paint: 'vec4(0.1, 0.1, 0.1, 0.35)' },
              { widthPx: 1.6, paint: 'vec4(color, 1.0)' },
          ].map(stroke =>
              route(
                  { ...stroke, showsThroughGround: true },
                  { fromS: -1, toS: 1 },
              ),
          )
        : []
    const { pilot } = flight
    const wing = createWing(pilot && path.fixes[0].color)
    const layers = [
        // Several curtains would hide each other's tracks.
        ...(pilot ? [] : [curtainUnder(path.fixes, veiled)]),
        ...routeLines,
        // What is still to come, or hidden behind a ridge.
        track(
            {
                widthPx: 1.2,
                paint: pilot
                    ? 'vec4(color, 0.45)'
                    : 'vec4(mix(color, vec3(1.0), 0.6), 0.7)',
                showsThroughGround: true,
            },
            hinted,
        ),
        track({ widthPx: 4.2, paint: 'vec4(0.06, 0.08, 0.12, 1.0)' }, flown),
        track({ widthPx: 2.7, paint: 'vec4(1.12 * color, 1.0)' }, flown),
        wing,
    ]
    for (const layer of layers) scene.primitives.add(layer)

    return (t, camera, isWhole) => {
        const follows = camera === 'follow'
        const nowS = (t - path.startT) / 1000
        const endS = (path.endT - path.startT) / 1000
        flown.toS = veiled.toS = isWhole ? endS : nowS
        veiled.fromS = follows ? nowS - NEARBY_S : LONG_AGO_S
        veiled.opacity = follows ? 0.4 : 0.25
        hinted.fromS = veiled.fromS
        hinted.toS = follows ? nowS + NEARBY_S : endS
        // From close by, a leg is only a stray line across the sky.
        for (const line of routeLines) line.show = !follows
        if (pilot) {
            // A whole day of several tracks would hide who is where now.
            flown.fromS = isWhole ? LONG_AGO_S : nowS - TRAIL_S
            Object.assign(pilot, path.placeAt(t))
        }
        wing.show = !isWhole
        placeWing(wing, path, t, scene.camera.positionWC, follows ? 1 : 0.5)
    }
}

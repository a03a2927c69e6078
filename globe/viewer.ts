import type { GlobeFlight } from './flight/read-kml'
import type { GlobeView } from '@vario/formats/globe/messages'
import type { GroundedPlace } from '@vario/types/places'
import { OrbitCamera } from './view/camera'
import type { Relief } from './land/relief'
import { addAir } from './view/air'
import { addGestures } from './view/gestures'
import { addLabels } from './flight/labels'
import { drawFlight } from './flight/drawing'
import { isInSight } from '@vario/engine/places/sight'
import { tellApp } from './bridge'
import { FlightPath, thinFixes } from './flight/path'
import { ImageryLayer, type Scene } from 'cesium'
import { fitCanvas, renderScene } from './view/scene'
import { imageryOf, terrainOf } from './land/tiles'

/** The app redraws its readout and its scrubber at this pace. */
const REPORT_MS = 150
/** After a stall, playback goes on from where it was. */
const LONGEST_FRAME_S = 1
/** Cesium learns in one frame which tiles the next one needs. */
const SETTLING_FRAMES = 2

/** Shows flights, and gives a function that applies the app's view. Frames are drawn only while something changes. */
export const startViewer = (
    scene: Scene,
    flights: readonly GlobeFlight[],
    places: readonly GroundedPlace[],
    relief: Relief,
    world: ImageBitmap,
): ((view: GlobeView) => void) => {
    const paths = flights.map(({ fixes }) => new FlightPath(thinFixes(fixes)))
    const tracks = paths.map(({ fixes }) => fixes)
    scene.terrainProvider = terrainOf(relief)
    scene.imageryLayers.add(new ImageryLayer(imageryOf(relief, world, tracks)))
    const setTheme = addAir(scene)
    const drawings = flights.map((flight, i) =>
        drawFlight(scene, flight, paths[i]),
    )
    const placeLabels = addLabels(
        scene,
        document.getElementById('labels')!,
        [
            ...flights.flatMap(({ pilot, marks }) => pilot ?? marks),
            ...places.map(place => ({
                ...place,
                isOptional: true,
                isBackground: true,
            })),
        ],
        (eye, mark) => isInSight(eye, mark, at => relief.roughHeightAt(at)),
    )
    const camera = new OrbitCamera(scene, tracks, relief)

    let view: GlobeView | undefined
    let t = 0
    let startT = 0
    let endT = 0
    let lastFrameMs: number | null = null
    let reportedMs = 0
    let framesDue = 0
    let isFrameAsked = false
    let isDrawn = false

    const shiftOf = (flight: number): number =>
        view?.lineUp?.shiftsMs[flight] ?? 0

    /** The followed flight, and its own time. */
    const leader = (): [FlightPath, number] => {
        const flight = view?.lineUp?.leader ?? 0
        return [paths[flight], t + shiftOf(flight)]
    }

    /** Moves the clock on, and gives the real seconds that have passed. */
    const play = ({ speed, seek }: GlobeView, nowMs: number): number => {
        const elapsedS = Math.min(
            LONGEST_FRAME_S,
            (nowMs - (lastFrameMs ?? nowMs)) / 1000,
        )
        t = Math.min(endT, t + 1000 * elapsedS * speed)
        if (t === endT || nowMs - reportedMs >= REPORT_MS) {
            reportedMs = nowMs
            tellApp({ type: 'time', t, serial: seek.serial })
        }
        return elapsedS
    }

    const drawFrame = (nowMs: number): void => {
        isFrameAsked = false
        if (!view) return
        const isPlaying = isDrawn && view.speed > 0 && t < endT
        const elapsedS = isPlaying ? play(view, nowMs) : 0
        lastFrameMs = isPlaying ? nowMs : null
        fitCanvas(scene)
        camera.update(...leader(), view.speed, elapsedS)
        const isWhole = view.camera === 'overview' && t === startT
        for (const [i, show] of drawings.entries())
            show(t + shiftOf(i), view.camera, isWhole)

        renderScene(scene, isDrawn || framesDue === 1, !isPlaying)
        placeLabels()

        const isLoading = !scene.globe.tilesLoaded
        framesDue = isPlaying || isLoading ? SETTLING_FRAMES : framesDue - 1
        if (!isDrawn && framesDue === 0) {
            isDrawn = true
            tellApp({ type: 'drawn' })
            if (view.speed > 0) redraw()
        }
        if (framesDue <= 0) scene.canvas.ariaBusy = 'false'
        // Until the heights arrive, another frame would be the same picture.
        else if (isLoading && !isPlaying)
            void relief.answered().then(askForFrame)
        else askForFrame()
    }

    const askForFrame = (): void => {
        if (!isFrameAsked) requestAnimationFrame(drawFrame)
        isFrameAsked = true
    }

    const redraw = (): void => {
        askForFrame()
        framesDue = SETTLING_FRAMES
        scene.canvas.ariaBusy = 'true'
    }

    addGestures(scene.canvas, camera, redraw)
    window.addEventListener('resize', redraw)

    return next => {
        const last = view
        view = next
        startT = Math.min(...paths.map((path, i) => path.startT - shiftOf(i)))
        endT = Math.max(...paths.map((path, i) => path.endT - shiftOf(i)))
        if (next.seek.serial !== last?.seek.serial)
            t = Math.min(endT, Math.max(startT, next.seek.t))
        fitCanvas(scene)
        if (next.camera !== last?.camera || next.framing !== last.framing)
            camera.reset(next.camera, ...leader())
        setTheme(next.dark)
        document.body.style.setProperty('--ground', next.ground)
        document.body.style.setProperty('--ink', next.ink)
        redraw()
    }
}

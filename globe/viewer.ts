import type { GlobeFlight } from './flight/read-kml'
import type { GlobeView } from '@vario/formats/globe/messages'
import { OrbitCamera } from './view/camera'
import type { Relief } from './land/relief'
import { addAir } from './view/air'
import { addGestures } from './view/gestures'
import { addLabels } from './flight/labels'
import { drawFlight } from './flight/drawing'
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

/** Shows a flight, and gives a function that applies the app's view. Frames are drawn only while something changes. */
export const startViewer = (
    scene: Scene,
    flight: GlobeFlight,
    relief: Relief,
    world: ImageBitmap,
): ((view: GlobeView) => void) => {
    const path = new FlightPath(thinFixes(flight.fixes))
    scene.terrainProvider = terrainOf(relief)
    scene.imageryLayers.add(
        new ImageryLayer(imageryOf(relief, world, path.fixes)),
    )
    const setTheme = addAir(scene)
    const showFlight = drawFlight(scene, flight, path)
    const placeLabels = addLabels(
        scene,
        document.getElementById('labels')!,
        flight.marks,
    )
    const camera = new OrbitCamera(scene, path, relief)

    let view: GlobeView | undefined
    let t = path.startT
    let lastFrameMs: number | null = null
    let reportedMs = 0
    let framesDue = 0
    let isFrameAsked = false
    let isDrawn = false

    /** Moves the clock on, and gives the real seconds that have passed. */
    const play = ({ speed, seek }: GlobeView, nowMs: number): number => {
        const elapsedS = Math.min(
            LONGEST_FRAME_S,
            (nowMs - (lastFrameMs ?? nowMs)) / 1000,
        )
        t = Math.min(path.endT, t + 1000 * elapsedS * speed)
        if (t === path.endT || nowMs - reportedMs >= REPORT_MS) {
            reportedMs = nowMs
            tellApp({ type: 'time', t, serial: seek.serial })
        }
        return elapsedS
    }

    const drawFrame = (nowMs: number): void => {
        isFrameAsked = false
        if (!view) return
        const isPlaying = isDrawn && view.speed > 0 && t < path.endT
        const elapsedS = isPlaying ? play(view, nowMs) : 0
        lastFrameMs = isPlaying ? nowMs : null
        fitCanvas(scene)
        camera.update(t, view.speed, elapsedS)
        showFlight(
            t,
            view.camera,
            view.camera === 'overview' && t === path.startT,
        )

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
    window.addEventListener('resize', () => {
        fitCanvas(scene)
        if (view && !camera.isTouched) camera.reset(view.camera, t)
        redraw()
    })

    return next => {
        if (next.seek.serial !== view?.seek.serial)
            t = Math.min(path.endT, Math.max(path.startT, next.seek.t))
        fitCanvas(scene)
        if (next.camera !== view?.camera || next.framing !== view.framing)
            camera.reset(next.camera, t)
        setTheme(next.dark)
        document.body.style.setProperty('--ground', next.ground)
        document.body.style.setProperty('--ink', next.ink)
        view = next
        redraw()
    }
}

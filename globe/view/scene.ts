import {
    Credit,
    CreditDisplay,
    Globe,
    PerspectiveFrustum,
    Scene,
    Transforms,
} from 'cesium'

/** Beyond two device pixels a point, a phone gains little and gets hot. */
const MAX_PIXEL_RATIO = 2
/** Across the longer side. */
const FIELD_OF_VIEW = 1.05

export const hasWebGl = (): boolean =>
    document.createElement('canvas').getContext('webgl2') !== null

/** A bare globe: no stars, sun or atmosphere of Cesium's, all of which load files or cost battery. */
export const createScene = (canvas: HTMLCanvasElement): Scene => {
    // The default is the logo of a service that is not used. The About screen credits Cesium.
    CreditDisplay.cesiumCredit = new Credit('')
    // Cesium would download tables of the Earth's wobble, to place a sun that is not drawn.
    Object.assign(Transforms, {
        iau2006XysData: { computeXysRadians: () => undefined },
    })
    const scene = new Scene({
        canvas,
        creditContainer: document.createElement('div'),
        creditViewport: document.createElement('div'),
        scene3DOnly: true,
        orderIndependentTranslucency: false,
        // Two device pixels a point already smooth the edges.
        msaaSamples: devicePixelRatio < MAX_PIXEL_RATIO ? 4 : 1,
    })
    scene.rethrowRenderErrors = true
    scene.screenSpaceCameraController.enableInputs = false
    scene.screenSpaceCameraController.enableCollisionDetection = false
    // Fog still spares distant tiles their detail.
    scene.fog.renderable = false
    scene.fog.density = 0.0002
    scene.globe = Object.assign(new Globe(), {
        depthTestAgainstTerrain: true,
        showGroundAtmosphere: false,
        showWaterEffect: false,
        maximumScreenSpaceError: 2.2,
        tileCacheSize: 150,
        // A tile takes as long to make as its parent, so the steps between are left out.
        preloadAncestors: false,
        loadingDescendantLimit: 1000,
    })
    return scene
}

/** Matches the picture to the page's size. */
export const fitCanvas = (scene: Scene): void => {
    const { canvas, camera } = scene
    const pixelRatio = Math.min(MAX_PIXEL_RATIO, devicePixelRatio)
    const width = Math.max(1, Math.round(canvas.clientWidth * pixelRatio))
    const height = Math.max(1, Math.round(canvas.clientHeight * pixelRatio))
    if (canvas.width !== width) canvas.width = width
    if (canvas.height !== height) canvas.height = height
    Object.assign(scene, { pixelRatio })
    if (camera.frustum instanceof PerspectiveFrustum) {
        camera.frustum.fov = FIELD_OF_VIEW
        camera.frustum.aspectRatio = width / height
    }
}

/** Half the view's width and height, at a distance of one. */
export const viewSpread = ({ canvas }: Scene): { x: number; y: number } => {
    const perPixel =
        Math.tan(FIELD_OF_VIEW / 2) / Math.max(canvas.width, canvas.height)
    return { x: canvas.width * perPixel, y: canvas.height * perPixel }
}

/** The parts of Cesium's scene that its types leave out. The browser tests would fail if they changed. */
interface Internals {
    initializeFrame(): void
    frameState: { commandList: unknown[] }
    globe: {
        render(frameState: unknown): void
        _surface: { _loadQueueTimeSlice: number }
    }
}

/** The time that a frame may spend on new tiles: little during playback, more when nothing else moves. */
const LOADING_MS = { moving: 5, still: 40 }

/** With `isSeen` false, the frame only chooses and loads its tiles, and leaves the graphics chip idle. */
export const renderScene = (
    scene: Scene,
    isSeen: boolean,
    isStill: boolean,
): void => {
    const inner = scene as unknown as Internals
    const { globe, frameState } = inner
    const { render } = globe
    globe._surface._loadQueueTimeSlice =
        LOADING_MS[isStill ? 'still' : 'moving']
    // The globe is the last to list what it wants drawn.
    globe.render = state => {
        render.call(globe, state)
        if (!isSeen) frameState.commandList.length = 0
    }
    inner.initializeFrame()
    scene.render()
    globe.render = render
}

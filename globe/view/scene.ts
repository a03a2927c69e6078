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

/** What Cesium's widget does for each frame. Its types leave the first step out. */
export const renderScene = (scene: Scene): void => {
    const steps = scene as Scene & { initializeFrame(): void }
    steps.initializeFrame()
    steps.render()
}

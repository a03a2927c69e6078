import type { OrbitCamera } from './camera'

const KEY_STEP_PX = 25
const KEYS: Record<string, (camera: OrbitCamera) => void> = {
    ArrowLeft: camera => camera.turn(KEY_STEP_PX, 0),
    ArrowRight: camera => camera.turn(-KEY_STEP_PX, 0),
    ArrowUp: camera => camera.turn(0, KEY_STEP_PX),
    ArrowDown: camera => camera.turn(0, -KEY_STEP_PX),
    '+': camera => camera.zoom(1.3),
    '-': camera => camera.zoom(1 / 1.3),
}

/**
 * One finger turns and tilts; two pinch and drag. Cesium's own controls
 * cannot keep to a moving pilot, and lose the flight on a small screen.
 */
export const addGestures = (
    canvas: HTMLCanvasElement,
    camera: OrbitCamera,
    onMove: () => void,
): void => {
    const pointers = new Map<number, PointerEvent>()
    canvas.onpointerdown = event => {
        canvas.setPointerCapture(event.pointerId)
        pointers.set(event.pointerId, event)
    }
    canvas.onpointerup = canvas.onpointercancel = event =>
        pointers.delete(event.pointerId)
    canvas.onpointermove = event => {
        const before = pointers.get(event.pointerId)
        if (!before) return
        pointers.set(event.pointerId, event)
        const right = event.x - before.x
        const down = event.y - before.y
        const other = [...pointers.values()].find(each => each !== event)
        if (other) {
            const gap = ({ x, y }: PointerEvent): number =>
                Math.max(1, Math.hypot(x - other.x, y - other.y))
            camera.zoom(gap(event) / gap(before))
            camera.pan(right / 2, down / 2)
        } else if (event.shiftKey || event.buttons > 1) camera.pan(right, down)
        else camera.turn(right, down)
        onMove()
    }
    canvas.onwheel = event => {
        event.preventDefault()
        camera.zoom(Math.exp(-event.deltaY / 400))
        onMove()
    }
    canvas.onkeydown = event => {
        if (!KEYS[event.key]) return
        KEYS[event.key](camera)
        onMove()
    }
    canvas.oncontextmenu = event => event.preventDefault()
}

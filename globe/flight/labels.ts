import { RAD } from '@vario/engine/geo/sphere'
import { pointOf } from '../cesium/mesh'
import {
    BoundingSphere,
    Cartesian3,
    Occluder,
    type Scene,
    SceneTransforms,
} from 'cesium'
import type { Mark, Place } from './read-kml'

const HEIGHT_PX = 20
const STEM_PX = 14
/** Just inside the Earth, even at the poles. */
const EARTH = new BoundingSphere(Cartesian3.ZERO, 6_350_000)

interface Box {
    x: number
    y: number
    width: number
}

const collide = (a: Box, b: Box): boolean =>
    Math.abs(a.x - b.x) < (a.width + b.width) / 2 + 2 &&
    Math.abs(a.y - b.y) < HEIGHT_PX

/**
 * Adds the marks' names, and gives a function that moves them with the camera and with their marks.
 * One that would cover an earlier one stands above it, on a longer stem, or hangs below where the view ends.
 */
export const addLabels = (
    scene: Scene,
    layer: HTMLElement,
    marks: readonly Mark[],
    isInSight: (eye: Place, mark: Mark) => boolean,
): (() => void) => {
    const labels = marks.map((mark, i) => {
        const element = layer.appendChild(document.createElement('div'))
        element.textContent = mark.name
        // A long stem passes behind the labels under it.
        element.style.zIndex = String(marks.length - i)
        if (mark.isBackground) element.classList.add('background')
        if (mark.color) {
            element.classList.add('coloured')
            element.style.background = mark.color
        }
        return { element, mark, width: element.offsetWidth }
    })
    return () => {
        const horizon = new Occluder(EARTH, scene.camera.positionWC)
        const viewWidth = scene.canvas.clientWidth
        const { latitude, longitude, height } =
            scene.camera.positionCartographic
        const eye = { lat: latitude / RAD, lon: longitude / RAD, altM: height }
        const placed: Box[] = []
        for (const { element, mark, width } of labels) {
            const point = pointOf(mark)
            const at = SceneTransforms.worldToWindowCoordinates(scene, point)
            element.style.visibility = 'hidden'
            if (!at || at.x < 0 || at.x > viewWidth) continue
            if (!horizon.isPointVisible(point)) continue

            const x = Math.min(viewWidth - width / 2, Math.max(width / 2, at.x))
            const box = { x, y: at.y - STEM_PX, width }
            const blocker = (): Box | undefined =>
                placed.find(other => collide(box, other))
            if (mark.isOptional && blocker()) continue
            if (
                mark.isBackground &&
                (box.y < HEIGHT_PX || !isInSight(eye, mark))
            )
                continue
            for (let other; (other = blocker());)
                box.y = other.y - HEIGHT_PX - 1
            if (box.y < HEIGHT_PX) {
                box.y = at.y + STEM_PX + HEIGHT_PX
                for (let other; (other = blocker());)
                    box.y = other.y + HEIGHT_PX + 1
            }
            placed.push(box)
            element.style.visibility = 'visible'
            element.style.transform = `translate(${x - width / 2}px, ${box.y}px)`
            element.style.setProperty('--stem', `${at.y - box.y}px`)
            element.style.setProperty('--foot', `${at.x - x}px`)
        }
    }
}

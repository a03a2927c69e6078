import type { Mark } from './read-kml'
import { pointOf } from '../cesium/mesh'
import {
    BoundingSphere,
    Cartesian3,
    Occluder,
    type Scene,
    SceneTransforms,
} from 'cesium'

const HEIGHT_PX = 20
/** Just inside the Earth, even at the poles. */
const EARTH = new BoundingSphere(Cartesian3.ZERO, 6_350_000)

/** Adds the marks' names, and gives a function that moves them with the camera. Of two that collide, the first shows. */
export const addLabels = (
    scene: Scene,
    layer: HTMLElement,
    marks: readonly Mark[],
): (() => void) => {
    const labels = marks.map(mark => {
        const element = layer.appendChild(document.createElement('div'))
        element.textContent = mark.name
        element.classList.toggle('turnpoint', mark.isTurnpoint)
        return { element, point: pointOf(mark), width: element.offsetWidth }
    })
    return () => {
        const horizon = new Occluder(EARTH, scene.camera.positionWC)
        const placed: { x: number; y: number; width: number }[] = []
        for (const { element, point, width } of labels) {
            const at = SceneTransforms.worldToWindowCoordinates(scene, point)
            const isShown =
                at &&
                horizon.isPointVisible(point) &&
                placed.every(
                    other =>
                        Math.abs(other.x - at.x) > (other.width + width) / 2 ||
                        Math.abs(other.y - at.y) > HEIGHT_PX,
                )
            element.style.visibility = isShown ? 'visible' : 'hidden'
            if (!isShown) continue
            placed.push({ x: at.x, y: at.y, width })
            element.style.transform = `translate(${at.x - width / 2}px, ${at.y}px)`
        }
    }
}

import { markerUnder } from '@vario/engine/map/scene'
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler'
import type { MapRendererProps, MapView } from '@vario/types/scene'
import {
    type Offset,
    offsetOf,
    panned,
    positionAt,
    zoomed,
} from '@vario/engine/map/projection'
import { type RefObject, useMemo } from 'react'

/** Zooms in by `factor` about a point measured from the map's top left corner. */
export type ZoomAt = (factor: number, x: number, y: number) => void

/** A gloved finger wanders this far, in points, during a tap. */
const TAP_SLOP = 10

/** Drag, pinch and tap for the drawn map. */
export const useMapGestures = (
    latest: RefObject<MapRendererProps>,
    interactive: boolean,
    takesTaps: boolean,
): { gesture: ComposedGesture; zoomAt: ZoomAt } => {
    return useMemo(() => {
        const fromCentre = (x: number, y: number): Offset => [
            x - latest.current.size.width / 2,
            y - latest.current.size.height / 2,
        ]
        // Several events may come between two renders, and each builds on the last.
        const move = (view: MapView): void => {
            latest.current = { ...latest.current, view }
            latest.current.onMove(view)
        }
        const zoomAt: ZoomAt = (factor, x, y) =>
            move(zoomed(latest.current.view, factor, fromCentre(x, y)))

        // A marker keeps its distance from the finger, so that it neither jumps nor hides under it.
        let held: { id: string; grip: Offset } | null = null
        const grab = (finger: Offset): void => {
            const { shapes, view, onDrag } = latest.current
            const marker = onDrag && markerUnder(shapes, view, finger)
            held = null
            if (!marker) return
            const [x, y] = offsetOf(view, marker.at)
            held = { id: marker.id, grip: [x - finger[0], y - finger[1]] }
        }
        const carry = (x: number, y: number, isDone: boolean): void => {
            if (!held) return
            const { view, onDrag } = latest.current
            const to = fromCentre(x + held.grip[0], y + held.grip[1])
            onDrag?.(held.id, positionAt(view, to), isDone)
        }
        // Not written in the gesture's callback, where the worklet compiler would freeze `held` at its first value.
        const slide = (
            x: number,
            y: number,
            by: Offset,
            fingers: number,
        ): void => {
            if (!held) move(panned(latest.current.view, by))
            else if (fingers === 1) carry(x, y, false)
        }

        const drag = Gesture.Pan()
            .runOnJS(true)
            .enabled(interactive)
            .averageTouches(true)
            .minDistance(TAP_SLOP)
            .onBegin(({ x, y }) => grab(fromCentre(x, y)))
            .onChange(({ x, y, changeX, changeY, numberOfPointers }) =>
                slide(x, y, [changeX, changeY], numberOfPointers),
            )
            .onEnd(({ x, y }) => carry(x, y, true))
        const pinch = Gesture.Pinch()
            .runOnJS(true)
            .enabled(interactive)
            .onChange(({ scaleChange, focalX, focalY }) =>
                zoomAt(scaleChange, focalX, focalY),
            )
        const tap = Gesture.Tap()
            .runOnJS(true)
            .enabled(takesTaps)
            .maxDistance(TAP_SLOP)
            .onEnd(({ x, y }, succeeded) => {
                const { view, onPress } = latest.current
                if (succeeded) onPress?.(positionAt(view, fromCentre(x, y)))
            })
        return {
            gesture: Gesture.Race(Gesture.Simultaneous(drag, pinch), tap),
            zoomAt,
        }
    }, [latest, interactive, takesTaps])
}

import { type ComposedGesture, Gesture } from 'react-native-gesture-handler'
import type { MapRendererProps, MapView } from '@vario/types/scene'
import {
    type Offset,
    panned,
    positionAt,
    zoomed,
} from '@vario/engine/map/projection'
import { useMemo, useRef } from 'react'

/** Zooms in by `factor` about a point measured from the map's top left corner. */
export type ZoomAt = (factor: number, x: number, y: number) => void

/** A gloved finger wanders this far, in points, during a tap. */
const TAP_SLOP = 10

/** Drag, pinch and tap for the drawn map. */
export const useMapGestures = (
    props: MapRendererProps,
): { gesture: ComposedGesture; zoomAt: ZoomAt } => {
    const latest = useRef(props)
    latest.current = props
    const { interactive } = props
    const takesTaps = props.onPress !== undefined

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

        const drag = Gesture.Pan()
            .runOnJS(true)
            .enabled(interactive)
            .averageTouches(true)
            .minDistance(TAP_SLOP)
            .onChange(({ changeX, changeY }) =>
                move(panned(latest.current.view, [changeX, changeY])),
            )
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
    }, [interactive, takesTaps])
}

import type { View } from 'react-native'
import type { ZoomAt } from './use-map-gestures'
import { type RefObject, useEffect, useRef } from 'react'

/** Three notches of a mouse wheel double the scale. */
const WHEEL_PER_DOUBLING = 300

/** Gives the ref for the view that the wheel zooms. */
export const useWheelZoom = (zoomAt: ZoomAt | null): RefObject<View | null> => {
    const surface = useRef<View>(null)
    useEffect(() => {
        const element = surface.current as unknown as HTMLElement | null
        if (!element || !zoomAt) return
        const onWheel = (event: WheelEvent): void => {
            event.preventDefault()
            const { left, top } = element.getBoundingClientRect()
            zoomAt(
                2 ** (-event.deltaY / WHEEL_PER_DOUBLING),
                event.clientX - left,
                event.clientY - top,
            )
        }
        element.addEventListener('wheel', onWheel, { passive: false })
        return () => element.removeEventListener('wheel', onWheel)
    }, [zoomAt])
    return surface
}

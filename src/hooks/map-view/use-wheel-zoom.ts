import type { View } from 'react-native'
import type { ZoomAt } from './use-map-gestures'
import { type RefObject, useRef } from 'react'

/** A phone has no wheel. */
export const useWheelZoom = (_zoomAt: ZoomAt | null): RefObject<View | null> =>
    useRef<View>(null)

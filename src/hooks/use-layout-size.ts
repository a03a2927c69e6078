import type { LayoutChangeEvent } from 'react-native'
import { type Size, useSize } from './use-size'

/** `useSize` for drawings, which need an area: null until the view has one. */
export const useLayoutSize = (): [
    Size | null,
    (event: LayoutChangeEvent) => void,
] => {
    const [size, onLayout] = useSize()
    return [size.width > 0 && size.height > 0 ? size : null, onLayout]
}

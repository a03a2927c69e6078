import type { LayoutChangeEvent } from 'react-native'
import { useCallback, useState } from 'react'

export interface Size {
    width: number
    height: number
}

/** A view's size, zero until it is laid out, and the `onLayout` that measures it. */
export const useSize = (): [Size, (event: LayoutChangeEvent) => void] => {
    const [size, setSize] = useState({ width: 0, height: 0 })
    const onLayout = useCallback(
        ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
            // A hidden screen measures zero; keeping the last size spares it a jump when it returns.
            if (layout.width > 0)
                setSize({ width: layout.width, height: layout.height })
        },
        [],
    )
    return [size, onLayout]
}

/** `useSize` for drawings, which need an area: null until the view has one. */
export const useLayoutSize = (): [
    Size | null,
    (event: LayoutChangeEvent) => void,
] => {
    const [size, onLayout] = useSize()
    return [size.width > 0 && size.height > 0 ? size : null, onLayout]
}

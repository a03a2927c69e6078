import type { LayoutChangeEvent } from 'react-native'
import type { Size } from '@vario/types/scene'
import { useCallback, useState } from 'react'

/** A view's size, and the `onLayout` that measures it. A hidden view keeps the size that it had. */
export const useLayoutSize = (): [
    Size | null,
    (event: LayoutChangeEvent) => void,
] => {
    const [size, setSize] = useState<Size | null>(null)
    const onLayout = useCallback(({ nativeEvent }: LayoutChangeEvent) => {
        const { width, height } = nativeEvent.layout
        if (width < 1 || height < 1) return
        setSize(old =>
            old?.width === width && old.height === height
                ? old
                : { width, height },
        )
    }, [])
    return [size, onLayout]
}

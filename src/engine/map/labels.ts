import type { Offset } from './projection'
import type { Insets, MarkerShape, Patch, Size } from '@vario/types/scene'

export type LabelSide = 'right' | 'left' | 'above' | 'below' | 'centre'

export const LABEL_SIZE = 12
/** From a marker's position to its label. */
export const LABEL_GAP = 12
/** The mean width of a bold letter. */
const LETTER_WIDTH = LABEL_SIZE * 0.62
const LINE_HEIGHT = LABEL_SIZE + 3
const MAX_LETTERS = 36
/** More than this cannot be read at a glance. */
const MAX_LABELS = 20

const SIDES: readonly LabelSide[] = ['right', 'left', 'above', 'below']

export const shortLabel = (label: string): string =>
    label.length > MAX_LETTERS ? `${label.slice(0, MAX_LETTERS - 1)}…` : label

export const labelWidth = (label: string): number =>
    shortLabel(label).length * LETTER_WIDTH

/** From a marker's position to the middle of its label. */
export const labelOffset = (label: string, side: LabelSide): Offset => {
    const across = LABEL_GAP + labelWidth(label) / 2
    const down = LABEL_GAP + LINE_HEIGHT / 2
    if (side === 'centre') return [0, 0]
    if (side === 'right' || side === 'left')
        return [side === 'right' ? across : -across, 0]
    return [0, side === 'below' ? down : -down]
}

/** The covered edges of a map, and the buttons that stand in the two lower corners of the rest. */
export const hiddenPatches = (
    { width, height }: Size,
    { top, right, bottom, left }: Insets,
    buttons: Size,
): Patch[] => {
    const low = height - bottom
    const buttonsTop = low - buttons.height
    return [
        [0, 0, width, top],
        [0, low, width, height],
        [0, 0, left, height],
        [width - right, 0, width, height],
        [left, buttonsTop, left + buttons.width, low],
        [width - right - buttons.width, buttonsTop, width - right, low],
    ].map(([x0, y0, x1, y1]) => ({
        x: (x0 + x1 - width) / 2,
        y: (y0 + y1 - height) / 2,
        width: x1 - x0,
        height: y1 - y0,
    }))
}

/**
 * Finds each label a side where it is whole, not hidden and covers no other, or leaves it
 * out. The markers on top choose first. Offsets are from the map's centre.
 */
export const placeLabels = (
    markers: readonly { shape: MarkerShape; offset: Offset }[],
    size: Size,
    hidden: readonly Patch[] = [],
): Map<MarkerShape, LabelSide> => {
    const placed = new Map<MarkerShape, LabelSide>()
    const taken = [...hidden]
    for (let i = markers.length - 1; i >= 0 && placed.size < MAX_LABELS; i--) {
        const { shape, offset } = markers[i]
        if (!shape.label) continue
        if (Math.abs(offset[0]) > size.width / 2) continue
        if (Math.abs(offset[1]) > size.height / 2) continue
        const half = labelWidth(shape.label) / 2
        const sides = shape.symbol === 'none' ? (['centre'] as const) : SIDES
        for (const side of sides) {
            const [dx, dy] = labelOffset(shape.label, side)
            const x = offset[0] + dx
            const y = offset[1] + dy
            const isFree =
                Math.abs(x) + half <= size.width / 2 &&
                Math.abs(y) + LINE_HEIGHT / 2 <= size.height / 2 &&
                taken.every(
                    other =>
                        Math.abs(other.x - x) > other.width / 2 + half ||
                        Math.abs(other.y - y) >
                            (other.height + LINE_HEIGHT) / 2,
                )
            if (!isFree) continue
            taken.push({ x, y, width: 2 * half, height: LINE_HEIGHT })
            placed.set(shape, side)
            break
        }
    }
    return placed
}

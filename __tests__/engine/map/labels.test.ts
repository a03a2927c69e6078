import type { Offset } from '@vario/engine/map/projection'
import type { MarkerShape, Patch } from '@vario/types/scene'
import { hiddenPatches, placeLabels } from '@vario/engine/map/labels'

const SIZE = { width: 300, height: 200 }
const sidesUnder = (hidden: Patch[], ...offsets: Offset[]) => {
    const markers = offsets.map((offset, i) => {
        const shape: MarkerShape = {
            id: String(i),
            kind: 'marker',
            at: { lat: 0, lon: 0 },
            symbol: 'dot',
            color: '#000000',
            label: 'Kühboden',
        }
        return { shape, offset }
    })
    const sides = placeLabels(markers, SIZE, hidden)
    return markers.map(({ shape }) => sides.get(shape))
}
const sidesAt = (...offsets: Offset[]) => sidesUnder([], ...offsets)

describe('map labels', () => {
    it('turn inwards at the edge', () => {
        expect(sidesAt([0, 0], [140, 50], [0, -98])).toEqual([
            'right',
            'left',
            'below',
        ])
    })

    it('keep from under the fields and the buttons', () => {
        const hidden = hiddenPatches(
            SIZE,
            { top: 40, right: 0, bottom: 0, left: 0 },
            { width: 60, height: 80 },
        )
        expect(
            sidesUnder(hidden, [60, 60], [0, -58], [-130, 70], [0, 0]),
        ).toEqual(['left', 'below', undefined, 'right'])
    })

    it('never cover each other, and the top marker chooses first', () => {
        expect(sidesAt(...Array<Offset>(5).fill([0, 0]))).toEqual([
            undefined,
            'below',
            'above',
            'left',
            'right',
        ])
    })
})

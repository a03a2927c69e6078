import type { MarkerShape } from '@vario/types/scene'
import type { Offset } from '@vario/engine/map/projection'
import { placeLabels } from '@vario/engine/map/labels'

const sidesAt = (...offsets: Offset[]) => {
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
    const sides = placeLabels(markers, { width: 300, height: 200 })
    return markers.map(({ shape }) => sides.get(shape))
}

describe('map labels', () => {
    it('turn inwards at the edge', () => {
        expect(sidesAt([0, 0], [140, 50], [0, -98])).toEqual([
            'right',
            'left',
            'below',
        ])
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

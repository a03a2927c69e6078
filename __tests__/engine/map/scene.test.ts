import { travel } from '@vario/engine/geo/sphere'
import { layersOf, markerUnder, splitScene } from '@vario/engine/map/scene'

const view = { centre: { lat: 45.8, lon: 6.2 }, metresPerPoint: 10 }
const marker = (id: string, eastM: number, draggable = true) =>
    ({
        id,
        kind: 'marker',
        at: travel(view.centre, 90, eastM),
        symbol: 'dot',
        color: '#000000',
        draggable,
    }) as const
const group = {
    id: 'layer',
    kind: 'group',
    shapes: [marker('near', 200), marker('fixed', 100, false)],
} as const

describe('a scene', () => {
    it('gives a finger the nearest marker that can be dragged, within its reach', () => {
        const scene = [group, marker('far', 400)]
        expect(markerUnder(scene, view, [10, 0])?.id).toBe('near')
        expect(markerUnder(scene, view, [35, 0])?.id).toBe('far')
        expect(markerUnder(scene, view, [-20, 0])).toBeNull()
    })

    it('keeps the layer of an unchanged group, under the shapes that are in none', () => {
        const [first, top] = layersOf([marker('pilot', 0), group])
        expect(layersOf([group, marker('pilot', 10)])[0]).toBe(first)
        expect(top.markers.map(({ id }) => id)).toEqual(['pilot'])
    })

    it("opens its groups for the phone's own map", () => {
        expect(splitScene([group]).markers).toEqual(group.shapes)
    })
})

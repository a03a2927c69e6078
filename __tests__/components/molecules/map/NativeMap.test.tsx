import MapRenderer from '@vario/components/molecules/map/MapRenderer'
import type { MapRendererProps } from '@vario/types/scene'
import { frameAround } from '@vario/engine/map/projection'
import { useNetInfo } from '@react-native-community/netinfo'
import { fireEvent, render, screen } from '@testing-library/react-native'

jest.mock('@react-native-community/netinfo', () => ({ useNetInfo: jest.fn() }))
jest.mock('@vario/components/molecules/map/SvgMap', () => 'SvgMap')
const { Marker, animateToRegion } = require('react-native-maps')

const centre = { lat: 46, lon: 8 }
const view = { centre, metresPerPoint: 10 }
const size = { width: 300, height: 200 }
const stroke = { color: '#0000ff', width: 2, dash: [6, 3] as [number, number] }
const props: MapRendererProps = {
    view,
    size,
    frame: frameAround(view, size),
    interactive: true,
    onMove: jest.fn(),
    shapes: [
        {
            id: 'near',
            kind: 'circle',
            centre,
            radiusM: 500,
            stroke,
            fill: '#0000ff20',
        },
        {
            id: 'far',
            kind: 'circle',
            centre: { lat: 47, lon: 8 },
            radiusM: 500,
            stroke,
        },
        {
            id: 'hills',
            kind: 'raster',
            uri: 'data:',
            bounds: { south: 45, west: 7, north: 47, east: 9 },
        },
    ],
}

const show = (isConnected: boolean) => {
    jest.mocked(useNetInfo).mockReturnValue({ isConnected } as never)
    render(<MapRenderer {...props} />)
}

describe("the phone's map", () => {
    it('gives way to the drawn map offline', () => {
        show(false)
        expect(screen.toJSON()).toMatchObject({ type: 'SvgMap' })
    })

    it('draws a dashed border as a line, and nothing that is out of view', () => {
        show(true)
        expect(screen.getByTestId('native-polyline').props).toMatchObject({
            lineDashPattern: [6, 3],
            lineCap: 'butt',
        })
        expect(screen.getByTestId('native-polygon').props.strokeWidth).toBe(0)
        expect(screen.getByTestId('native-overlay').props.bounds).toEqual([
            [47, 9],
            [45, 7],
        ])
    })

    it('redraws a marker that turns, and never mounts it anew', () => {
        const heading = (headingDeg: number) => (
            <MapRenderer
                {...props}
                shapes={[
                    {
                        id: 'me',
                        kind: 'marker',
                        symbol: 'pilot',
                        color: '#ffff00',
                        at: centre,
                        headingDeg,
                    },
                ]}
            />
        )
        show(true)
        screen.rerender(heading(0))
        const marker = screen.UNSAFE_getByType(Marker).instance
        marker.redraw.mockClear()
        for (const headingDeg of [2, 40, 80])
            screen.rerender(heading(headingDeg))
        expect(screen.UNSAFE_getByType(Marker).instance).toBe(marker)
        expect(marker.redraw).toHaveBeenCalledTimes(2)
    })

    it("follows the camera, and reports only the pilot's own moves", () => {
        show(true)
        const map = screen.getByTestId('native-map')
        fireEvent(map, 'mapReady')
        const region = animateToRegion.mock.lastCall[0]
        expect(region).toMatchObject({ latitude: 46, longitude: 8 })
        const moved = { ...region, longitude: 8.1 }
        fireEvent(map, 'regionChangeComplete', moved)
        expect(props.onMove).not.toHaveBeenCalled()
        fireEvent(map, 'panDrag')
        fireEvent(map, 'regionChangeComplete', moved)
        expect(props.onMove).toHaveBeenCalledWith({
            centre: { lat: 46, lon: 8.1 },
            metresPerPoint: expect.closeTo(10),
        })
    })
})

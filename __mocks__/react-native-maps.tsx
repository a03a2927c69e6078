import React from 'react'
import { View, type ViewProps } from 'react-native'

export const animateToRegion = jest.fn()

const named =
    (testID: string): React.FC<ViewProps> =>
    props => <View {...props} testID={testID} />

export class Marker extends React.Component<ViewProps> {
    redraw = jest.fn()

    render(): React.ReactNode {
        return <View {...this.props} testID="native-marker" />
    }
}

export const Overlay = named('native-overlay')
export const Polygon = named('native-polygon')
export const Polyline = named('native-polyline')

export default class MapView extends React.Component<ViewProps> {
    animateToRegion = animateToRegion

    render(): React.ReactNode {
        return <View {...this.props} testID="native-map" />
    }
}

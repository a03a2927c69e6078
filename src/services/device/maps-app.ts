import type { LatLon } from '@vario/types/geo'
import { Linking, Platform } from 'react-native'
import { coordinatePair, geoLink } from '@vario/utils/position-text'

/** Shows a pin in the phone's maps app. iOS knows no `geo:`, and on Android only the query makes a pin. */
export const openInMaps = (at: LatLon): Promise<void> =>
    Linking.openURL(
        Platform.OS === 'ios'
            ? `maps:?q=${coordinatePair(at)}`
            : `${geoLink(at)}?q=${coordinatePair(at)}`,
    ).catch((cause: unknown) => {
        throw new Error('No maps app is installed: copy the position instead', {
            cause,
        })
    })

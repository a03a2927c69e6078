import React from 'react'
import { View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { corner, themedStyles, usePalette } from '@vario/theme'

interface TrackThumbnailProps {
    /** In a box of 100 by 100. */
    path: string
}

const SIZE = 60

const useStyles = themedStyles(palette => ({
    tile: { borderRadius: corner.m, backgroundColor: palette.panel },
}))

const TrackThumbnail: React.FC<TrackThumbnailProps> = ({ path }) => (
    <View aria-hidden style={useStyles().tile}>
        <Svg width={SIZE} height={SIZE} viewBox="-14 -14 128 128">
            <Path
                d={path}
                fill="none"
                stroke={usePalette().accent}
                strokeWidth={3.5}
                strokeLinecap="round"
                strokeLinejoin="round"
            />
        </Svg>
    </View>
)

export default TrackThumbnail

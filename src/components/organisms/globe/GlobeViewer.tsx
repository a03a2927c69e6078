import ActionButton from '@vario/components/atoms/ActionButton'
import type { FlightReview } from '@vario/hooks/book-queries/use-flight-review'
import GlobeStage from './GlobeStage'
import Placard from '@vario/components/molecules/common/Placard'
import PlaybackBar from './PlaybackBar'
import React from 'react'
import TerrainDataLink from '@vario/components/molecules/terrain/TerrainDataLink'
import { messageOf } from '@vario/utils/errors'
import { space } from '@vario/theme'
import { useGlobeContent } from '@vario/hooks/globe-view/use-globe-content'
import { usePlayback } from '@vario/hooks/globe-view/use-playback'
import { StyleSheet, View, useWindowDimensions } from 'react-native'

interface GlobeViewerProps {
    flightId: string
    review: FlightReview
}

const TILES_NAMED = 3

const styles = StyleSheet.create({
    fill: { flex: 1 },
    sideways: { flexDirection: 'row' },
    side: { width: 320, justifyContent: 'center' },
    notice: { paddingHorizontal: space.m, paddingTop: space.s },
})

const missingText = (tiles: string[]): string => {
    const more = tiles.length - TILES_NAMED
    const names = tiles.slice(0, TILES_NAMED).join(', ')
    return `Coarse terrain under this flight. For real relief, import ${names}${more > 0 ? ` and ${more} more` : ''}.`
}

/** A flight on the globe, with its playback. */
const GlobeViewer: React.FC<GlobeViewerProps> = ({ flightId, review }) => {
    const { profile } = review
    const {
        data: content,
        dataUpdatedAt,
        error,
        refetch,
    } = useGlobeContent(flightId, review)
    const [playback, actions] = usePlayback(
        profile.t[0],
        profile.t[profile.t.length - 1],
    )
    const { width, height } = useWindowDimensions()
    const isSideways = width > height

    if (error)
        return (
            <Placard
                state="error"
                message={`The globe could not be opened. ${messageOf(error)}`}>
                <ActionButton label="Try again" onPress={refetch} />
            </Placard>
        )
    if (!content)
        return <Placard state="loading" message="Reading the track…" />
    return (
        <View style={[styles.fill, isSideways && styles.sideways]}>
            <View style={styles.fill}>
                <GlobeStage
                    key={dataUpdatedAt}
                    content={content}
                    playback={playback}
                    onTime={actions.follow}
                />
            </View>
            <View style={isSideways && styles.side}>
                {content.missingTiles.length > 0 && (
                    <View style={styles.notice}>
                        <TerrainDataLink
                            text={missingText(content.missingTiles)}
                        />
                    </View>
                )}
                <PlaybackBar {...{ profile, playback, actions }} />
            </View>
        </View>
    )
}

export default GlobeViewer

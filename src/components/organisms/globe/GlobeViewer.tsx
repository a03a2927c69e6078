import CursorReadout from '@vario/components/molecules/review/CursorReadout'
import type { FlightReview } from '@vario/hooks/book-queries/use-flight-review'
import GlobePanel from './GlobePanel'
import PlaybackBar from './PlaybackBar'
import PlaybackLayout from '@vario/components/molecules/globe/PlaybackLayout'
import React from 'react'
import TerrainDataLink from '@vario/components/molecules/terrain/TerrainDataLink'
import { indexAtTime } from '@vario/engine/analysis/series'
import { space } from '@vario/theme'
import { useGlobeContent } from '@vario/hooks/globe-view/use-globe-content'
import { usePlayback } from '@vario/hooks/globe-view/use-playback'
import { StyleSheet, View } from 'react-native'

interface GlobeViewerProps {
    flightId: string
    review: FlightReview
}

const TILES_NAMED = 3

const styles = StyleSheet.create({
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
    const globe = useGlobeContent(flightId, review)
    const [startT, endT] = [profile.t[0], profile.t[profile.t.length - 1]]
    const [playback, actions] = usePlayback(startT, endT)
    const missingTiles = globe.data?.missingTiles ?? []
    return (
        <PlaybackLayout
            picture={
                <GlobePanel
                    query={globe}
                    playback={playback}
                    onTime={actions.follow}
                />
            }>
            {missingTiles.length > 0 && (
                <View style={styles.notice}>
                    <TerrainDataLink text={missingText(missingTiles)} />
                </View>
            )}
            <PlaybackBar {...{ startT, endT, playback, actions }}>
                <CursorReadout
                    profile={profile}
                    fix={indexAtTime(profile.t, playback.t)}
                />
            </PlaybackBar>
        </PlaybackLayout>
    )
}

export default GlobeViewer

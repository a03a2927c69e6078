import AheadView from '@vario/components/organisms/terrain/AheadView'
import Choice from '@vario/components/atoms/Choice'
import CoarseTerrainNotice from '@vario/components/molecules/terrain/CoarseTerrainNotice'
import GlidePanel from '@vario/components/organisms/terrain/GlidePanel'
import Page from '@vario/components/atoms/Page'
import Placard from '@vario/components/molecules/common/Placard'
import ProfileView from '@vario/components/organisms/terrain/ProfileView'
import ReachMap from '@vario/components/organisms/terrain/ReachMap'
import SparedMap from '@vario/components/organisms/backup/SparedMap'
import TargetPicker from '@vario/components/organisms/terrain/TargetPicker'
import { useScreenAwake } from '@vario/hooks/use-screen-awake'
import { useSituation } from '@vario/hooks/terrain-view/use-situation'
import React, { useState } from 'react'
import { View, useWindowDimensions } from 'react-native'
import { corner, space, themedStyles } from '@vario/theme'

const VIEWS = [
    { value: 'ahead', label: 'Ahead' },
    { value: 'profile', label: 'Profile' },
    { value: 'map', label: 'Map' },
] as const

const useStyles = themedStyles(palette => ({
    upright: { flex: 1, padding: space.xs, gap: space.xs },
    sideways: {
        flex: 1,
        flexDirection: 'row',
        padding: space.xs,
        gap: space.xs,
    },
    view: {
        flex: 1,
        overflow: 'hidden',
        borderRadius: corner.m,
        backgroundColor: palette.panel,
    },
    below: { gap: space.xs },
    beside: { width: 300, gap: space.xs },
}))

const TerrainScreen: React.FC = () => {
    const styles = useStyles()
    const { width, height } = useWindowDimensions()
    const situation = useSituation()
    const [view, setView] = useState<(typeof VIEWS)[number]['value']>('ahead')
    const [isChoosing, setChoosing] = useState(false)
    useScreenAwake()
    const isSideways = width > height

    return (
        <Page scroll={false}>
            <View style={isSideways ? styles.sideways : styles.upright}>
                <View style={styles.view}>
                    <SparedMap>
                        {view === 'map' ? (
                            <ReachMap />
                        ) : !situation ? (
                            <Placard
                                icon="crosshairs-question"
                                message="Waiting for your position and height. To try this view at home, start a replay on the flight screen."
                            />
                        ) : view === 'ahead' ? (
                            <AheadView situation={situation} />
                        ) : (
                            <ProfileView situation={situation} />
                        )}
                    </SparedMap>
                </View>
                <View style={isSideways ? styles.beside : styles.below}>
                    <CoarseTerrainNotice />
                    <GlidePanel
                        situation={situation}
                        onChooseTarget={() => setChoosing(true)}
                    />
                    <Choice
                        label="View"
                        size="flight"
                        options={VIEWS}
                        value={view}
                        onChange={setView}
                    />
                </View>
            </View>
            {isChoosing && (
                <TargetPicker
                    onClose={() => setChoosing(false)}
                    onUseMap={() => setView('map')}
                />
            )}
        </Page>
    )
}

export default TerrainScreen

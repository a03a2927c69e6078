import Choice from '@vario/components/atoms/Choice'
import FeedbackRow from '@vario/components/organisms/common/FeedbackRow'
import ListRow from '@vario/components/atoms/ListRow'
import Page from '@vario/components/atoms/Page'
import QuietToggles from '@vario/components/organisms/sound/QuietToggles'
import React from 'react'
import RulesChoice from '@vario/components/molecules/scoring/RulesChoice'
import TitledCard from '@vario/components/atoms/TitledCard'
import ToggleRow from '@vario/components/atoms/ToggleRow'
import { useAppNavigation } from '@vario/hooks/use-app-navigation'
import { useRulesChoice } from '@vario/hooks/reads/scoring'
import {
    useAutoStart,
    usePilot,
    useThemeChoice,
    useUnits,
} from '@vario/hooks/reads/preferences'

const THEMES = [
    { value: 'dark', label: 'Dark' },
    { value: 'light', label: 'Light' },
    { value: 'system', label: 'System' },
] as const

const SettingsMenuScreen: React.FC = () => {
    const { navigate } = useAppNavigation()
    const [theme, setTheme] = useThemeChoice()
    const [autoStart, setAutoStart] = useAutoStart()
    const [rules, setRules] = useRulesChoice()
    const [pilot] = usePilot()
    const units = useUnits()

    return (
        <Page>
            <TitledCard title="Vario" flush>
                <ListRow
                    icon="volume-high"
                    title="Sound"
                    detail="Tone, thresholds and volume"
                    onPress={() => navigate('Sound')}
                />
                <ListRow
                    icon="view-dashboard"
                    title="Fields"
                    detail="What the flight screen and the map page show"
                    onPress={() => navigate('Fields')}
                />
                <ListRow
                    icon="altimeter"
                    title="Altimeter"
                    detail="QNH, QNE, QFE and METAR"
                    onPress={() => navigate('Altimeter')}
                />
                <ListRow
                    icon="bluetooth"
                    title="Sensor source"
                    detail="This phone or an external vario"
                    onPress={() => navigate('SensorSource')}
                />
                <QuietToggles />
            </TitledCard>
            <TitledCard title="Flying" flush>
                <ListRow
                    icon="format-list-checks"
                    title="Get ready to fly"
                    detail="What is still missing, here and now"
                    onPress={() => navigate('Checklist')}
                />
                <ToggleRow
                    icon="record-circle"
                    title="Auto-start"
                    detail="Start logging at take-off"
                    value={autoStart}
                    onChange={setAutoStart}
                />
                <ListRow
                    icon="account"
                    title="Pilot"
                    detail={
                        [pilot.name, pilot.glider]
                            .filter(Boolean)
                            .join(' · ') || 'Name and glider for the IGC header'
                    }
                    onPress={() => navigate('Pilot')}
                />
                <ListRow
                    icon="paragliding"
                    title="Wing"
                    detail="Glide ratio, trim speed and safety margin"
                    onPress={() => navigate('Wing')}
                />
                <ListRow
                    icon="access-point"
                    title="Live tracking"
                    detail="Share code, interval and server"
                    onPress={() => navigate('LiveTracking')}
                />
                <ListRow
                    icon="play-circle"
                    title="Replay"
                    detail="Fly the demo or an IGC file"
                    onPress={() => navigate('Replay')}
                />
            </TitledCard>
            <TitledCard title="Places and data" flush>
                <ListRow
                    icon="flag"
                    title="Sites"
                    detail="Start and landing sites"
                    onPress={() => navigate('Sites')}
                />
                <ListRow
                    icon="map-marker-path"
                    title="Waypoints and routes"
                    onPress={() => navigate('Routes')}
                />
                <ListRow
                    icon="layers-triple"
                    title="Airspace"
                    detail="Classes to show and warn of"
                    onPress={() => navigate('Airspace')}
                />
                <ListRow
                    icon="file-import"
                    title="Data import"
                    detail="Airspace, waypoint and obstacle files"
                    onPress={() => navigate('DataImport')}
                />
                <ListRow
                    icon="terrain"
                    title="Terrain data"
                    detail="Elevation tiles"
                    onPress={() => navigate('TerrainData')}
                />
            </TitledCard>
            <TitledCard
                title="Scoring rules"
                hint="For points in flight, in plans and in the flight book.">
                <RulesChoice value={rules} onChange={setRules} />
            </TitledCard>
            <TitledCard title="Theme">
                <Choice
                    label="Theme"
                    options={THEMES}
                    value={theme}
                    onChange={setTheme}
                />
            </TitledCard>
            <TitledCard
                title="App"
                flush
                hint="This is an early-access beta. It may contain errors: do not make it your only instrument, and tell us what you find.">
                <ListRow
                    icon="ruler"
                    title="Units"
                    detail={Object.values(units)
                        .map(({ unit }) => unit)
                        .join(', ')}
                    onPress={() => navigate('Units')}
                />
                <ListRow
                    icon="backup-restore"
                    title="Back up and restore"
                    detail="Everything of yours in one file, for a new phone"
                    onPress={() => navigate('PhoneBackup')}
                />
                <FeedbackRow />
                <ListRow
                    icon="information"
                    title="About"
                    detail="Version, credits and licences"
                    onPress={() => navigate('About')}
                />
            </TitledCard>
        </Page>
    )
}

export default SettingsMenuScreen

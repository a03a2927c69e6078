import { ACKNOWLEDGED_S } from '@vario/engine/airspace/approach'
import ActionButton from '@vario/components/atoms/ActionButton'
import AglTilesNotice from '@vario/components/organisms/airspace/AglTilesNotice'
import Copy from '@vario/components/atoms/Copy'
import Page from '@vario/components/atoms/Page'
import Placard from '@vario/components/molecules/common/Placard'
import React from 'react'
import TitledCard from '@vario/components/atoms/TitledCard'
import ToggleRow from '@vario/components/atoms/ToggleRow'
import ZonesOffCard from '@vario/components/organisms/airspace/ZonesOffCard'
import { counted } from '@vario/utils/aero-text'
import { isGlidingSector } from '@vario/engine/airspace/standing'
import { useAppNavigation } from '@vario/hooks/use-app-navigation'
import { useSwitchClass } from '@vario/hooks/aero-actions/use-switch-class'
import { useUnits } from '@vario/hooks/reads/preferences'
import {
    ALERT_SIDEWAYS_M,
    ALERT_VERTICAL_M,
} from '@vario/engine/airspace/watch'
import { classRank, classTitle } from '@vario/utils/airspace-style'
import { useAeroLibrary, useHiddenClasses } from '@vario/hooks/reads/aero'

const AirspaceScreen: React.FC = () => {
    const { navigate } = useAppNavigation()
    const { altitude } = useUnits()
    const { classCounts, ready } = useAeroLibrary()
    const hidden = useHiddenClasses()
    const { mutate: switchClass } = useSwitchClass()
    const importButton = (kind: 'solid' | 'outline'): React.ReactNode => (
        <ActionButton
            kind={kind}
            icon="file-import-outline"
            label="Import airspace"
            onPress={() => navigate('DataImport')}
        />
    )

    if (classCounts.size === 0)
        return (
            <Page>
                {ready ? (
                    <Placard
                        icon="vector-polygon"
                        message="No airspace is loaded, so there are no airspace alerts. Import a current OpenAir file for your region.">
                        {importButton('solid')}
                    </Placard>
                ) : (
                    <Placard state="loading" message="Loading airspace…" />
                )}
            </Page>
        )
    return (
        <Page>
            <Copy>
                An alert comes {altitude.text(ALERT_SIDEWAYS_M)} beside an
                airspace, or {altitude.text(ALERT_VERTICAL_M)} above or below
                it. Acknowledging quiets that airspace for {ACKNOWLEDGED_S / 60}{' '}
                minutes, unless you then enter it, or enter it again. To switch
                one airspace off, tap it on the map.
            </Copy>
            <AglTilesNotice />
            <ZonesOffCard />
            <TitledCard
                flush
                title="Classes"
                hint="A class that is off is not drawn, and gives no alert.">
                {[...classCounts]
                    .sort(([a], [b]) => classRank(a) - classRank(b))
                    .map(([airspaceClass, count]) => (
                        <ToggleRow
                            key={airspaceClass}
                            title={classTitle(airspaceClass)}
                            detail={`${airspaceClass} · ${counted(count, 'airspace')}${isGlidingSector(airspaceClass) ? ' · drawn, but silent' : ''}`}
                            value={!hidden.includes(airspaceClass)}
                            onChange={on => switchClass({ airspaceClass, on })}
                        />
                    ))}
            </TitledCard>
            {importButton('outline')}
        </Page>
    )
}

export default AirspaceScreen

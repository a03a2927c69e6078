import ActionButton from '@vario/components/atoms/ActionButton'
import AltitudeReadings from '@vario/components/organisms/altimeter/AltitudeReadings'
import Choice from '@vario/components/atoms/Choice'
import Copy from '@vario/components/atoms/Copy'
import EntryLine from '@vario/components/molecules/common/EntryLine'
import MetarLookup from '@vario/components/organisms/altimeter/MetarLookup'
import Page from '@vario/components/atoms/Page'
import SitePicker from '@vario/components/organisms/altimeter/SitePicker'
import TitledCard from '@vario/components/atoms/TitledCard'
import dayjs from 'dayjs'
import { useChooseQfeSite } from '@vario/hooks/altimeter-actions/use-choose-qfe-site'
import { useClearQnh } from '@vario/hooks/altimeter-actions/use-clear-qnh'
import { useSetAltimeterMode } from '@vario/hooks/altimeter-actions/use-set-altimeter-mode'
import { useSetQnh } from '@vario/hooks/altimeter-actions/use-set-qnh'
import { useUnits } from '@vario/hooks/reads/preferences'
import type { AltimeterMode, Qnh } from '@vario/types/altimeter'
import React, { useState } from 'react'
import { typedElevation, typedQnh } from '@vario/utils/altimeter-forms'
import { useAltimeter, useSites } from '@vario/hooks/reads/altimeter'

const MODES = (['QNH', 'QNE', 'QFE'] as const).map(mode => ({
    value: mode,
    label: mode,
}))

const originOf = ({ source, metarStation, setAt, fromReplay }: Qnh): string => {
    const from = {
        manual: 'by hand',
        knownAlt: 'from a known altitude',
        site: 'from a site',
        metar: `from the METAR of ${metarStation}`,
    }
    return `Set ${from[source]} at ${dayjs(setAt).format('HH:mm')}. It lapses ${fromReplay ? 'with this replay' : 'after 12 hours'}.`
}

const AltimeterScreen: React.FC = () => {
    const { altitude } = useUnits()
    const { mode, qnh, qfeSiteId } = useAltimeter()
    const qfeSite = useSites().find(({ id }) => id === qfeSiteId)
    const setMode = useSetAltimeterMode()
    const chooseQfeSite = useChooseQfeSite()
    const setQnh = useSetQnh()
    const clearQnh = useClearQnh()
    const [picking, setPicking] = useState<'zero' | 'here' | null>(null)

    const meanings: Record<AltimeterMode, string> = {
        QNH: 'Height above sea level.',
        QNE: 'Height against 1013.25 hPa, as for flight levels.',
        QFE: qfeSite
            ? `Height above ${qfeSite.name}, which is at ${altitude.text(qfeSite.elevM)}.`
            : 'Choose the site at which it reads zero.',
    }

    return (
        <Page>
            <AltitudeReadings />
            <TitledCard title="Mode">
                <Choice
                    label="Mode"
                    options={MODES}
                    value={mode}
                    onChange={chosen =>
                        chosen === 'QFE' && !qfeSite
                            ? setPicking('zero')
                            : setMode.mutate(chosen)
                    }
                />
                <Copy variant="caption">{meanings[mode]}</Copy>
                {mode === 'QFE' && (
                    <ActionButton
                        kind="outline"
                        label="Choose the QFE site"
                        onPress={() => setPicking('zero')}
                    />
                )}
            </TitledCard>
            <TitledCard title="Set the altimeter">
                <Copy variant="caption">
                    {qnh
                        ? originOf(qnh)
                        : 'No QNH is set, so the altitude follows GNSS.'}
                </Copy>
                <EntryLine
                    label="QNH"
                    unit="hPa"
                    keypad="decimal"
                    rule={typedQnh}
                    text={qnh ? String(Number(qnh.qnhHpa.toFixed(2))) : ''}
                    actionLabel="Set QNH"
                    onSubmit={qnhHpa =>
                        setQnh.mutate({ source: 'manual', qnhHpa })
                    }
                />
                <EntryLine
                    label="Altitude here"
                    unit={altitude.unit}
                    keypad="signed"
                    rule={typedElevation(altitude, 'Altitude')}
                    actionLabel="Set altitude"
                    onSubmit={altitudeM =>
                        setQnh.mutate({ source: 'knownAlt', altitudeM })
                    }
                />
                <ActionButton
                    kind="outline"
                    icon="map-marker"
                    label="I am at a site"
                    onPress={() => setPicking('here')}
                />
                {qnh && (
                    <ActionButton
                        kind="plain"
                        label="Forget QNH and follow GNSS"
                        onPress={() => clearQnh.mutate()}
                    />
                )}
            </TitledCard>
            <TitledCard title="METAR">
                <MetarLookup />
            </TitledCard>
            {picking && (
                <SitePicker
                    title={
                        picking === 'here'
                            ? 'Where are you?'
                            : 'Zero at which site?'
                    }
                    onPick={site =>
                        picking === 'here'
                            ? setQnh.mutate({ source: 'site', site })
                            : chooseQfeSite.mutate(site.id)
                    }
                    onClose={() => setPicking(null)}
                />
            )}
        </Page>
    )
}

export default AltimeterScreen

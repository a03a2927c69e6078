import ActionButton from '@vario/components/atoms/ActionButton'
import Choice from '@vario/components/atoms/Choice'
import Copy from '@vario/components/atoms/Copy'
import Page from '@vario/components/atoms/Page'
import ProgressLine from '@vario/components/atoms/ProgressLine'
import TitledCard from '@vario/components/atoms/TitledCard'
import { useAppNavigation } from '@vario/hooks/use-app-navigation'
import {
    REPLAY_SPEEDS,
    useReplay,
    useStartReplay,
} from '@vario/hooks/cockpit-actions/use-replay'
import React, { useState } from 'react'

const ReplayScreen: React.FC = () => {
    const navigation = useAppNavigation()
    const replay = useReplay()
    const start = useStartReplay()
    const [speed, setSpeed] = useState(replay.status?.speed ?? 1)

    const begin = (from: 'demo' | 'file'): void =>
        start.mutate(
            { from, speed },
            {
                onSuccess: began =>
                    began && navigation.popTo('Tabs', { screen: 'Fly' }),
            },
        )
    const busyWith = start.isPending ? start.variables.from : null

    return (
        <Page
            footer={
                start.error && (
                    <Copy variant="strong" tone="danger" role="alert">
                        {start.error.message}
                    </Copy>
                )
            }>
            <TitledCard title="Speed">
                <Choice
                    label="Replay speed"
                    options={REPLAY_SPEEDS}
                    value={speed}
                    onChange={chosen => {
                        setSpeed(chosen)
                        replay.setSpeed(chosen)
                    }}
                />
            </TitledCard>
            {replay.status ? (
                <TitledCard title="Now playing">
                    <ProgressLine
                        label={replay.status.name}
                        fraction={replay.status.progress}
                    />
                    <ActionButton
                        kind="outline"
                        label="End replay"
                        icon="stop"
                        onPress={replay.end}
                    />
                </TitledCard>
            ) : null}
            <TitledCard title="Demo flight">
                <Copy>
                    A simulated flight over the Cumberland Mountains in
                    Tennessee: a minute on launch, thermals in wind, a closed
                    triangle and a landing.
                </Copy>
                <ActionButton
                    label="Fly the demo"
                    icon="paragliding"
                    busy={busyWith === 'demo'}
                    onPress={() => begin('demo')}
                />
            </TitledCard>
            <TitledCard title="A real flight">
                <Copy>
                    Fly any IGC file again, with its tone, alerts and distances.
                </Copy>
                <ActionButton
                    kind="outline"
                    label="Pick an IGC file"
                    icon="file-search"
                    busy={busyWith === 'file'}
                    onPress={() => begin('file')}
                />
            </TitledCard>
            <Copy variant="caption">
                While a replay runs, the phone's own sensors are not used. Its
                log is marked as a replay, and stays out of your totals and
                bests.
            </Copy>
        </Page>
    )
}

export default ReplayScreen

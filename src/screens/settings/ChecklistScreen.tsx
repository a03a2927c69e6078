import ActionButton from '@vario/components/atoms/ActionButton'
import type { ChecklistStep } from '@vario/utils/checklist'
import Copy from '@vario/components/atoms/Copy'
import ListRow from '@vario/components/atoms/ListRow'
import Page from '@vario/components/atoms/Page'
import SoundCheck from '@vario/components/organisms/checklist/SoundCheck'
import TitledCard from '@vario/components/atoms/TitledCard'
import { useAppNavigation } from '@vario/hooks/use-app-navigation'
import { useChecklist } from '@vario/hooks/checklist/use-checklist'
import { useFirstStart } from '@vario/hooks/checklist/use-first-start'
import { useOpenSystemSettings } from '@vario/hooks/cockpit-actions/use-open-system-settings'
import { useSigningText } from '@vario/hooks/book-queries/use-signing'
import React, { useState } from 'react'

const GROUPS = [
    { title: 'To do', isDone: false },
    { title: 'Done', isDone: true },
]

const ICONS: Record<ChecklistStep['state'], string> = {
    done: 'check-circle',
    open: 'circle-outline',
    unknown: 'help-circle-outline',
}

const ChecklistScreen: React.FC = () => {
    const { navigate, goBack } = useAppNavigation()
    const steps = useChecklist()
    const [firstStart, save] = useFirstStart()
    const openSystemSettings = useOpenSystemSettings()
    const [isTesting, setTesting] = useState(false)
    const isReady = steps.every(({ state }) => state === 'done')

    const actions: Record<ChecklistStep['id'], () => void> = {
        pilot: () => navigate('Pilot'),
        wing: () => navigate('Wing'),
        permissions: () => openSystemSettings(),
        terrain: () => navigate('TerrainData'),
        airspace: () => navigate('DataImport'),
        sound: () => setTesting(true),
    }
    const close = (): void =>
        save(
            { ...firstStart, isClosed: true },
            {
                onSuccess: () => {
                    goBack()
                    navigate('Fly')
                },
            },
        )

    return (
        <Page
            footer={
                <ActionButton
                    kind={isReady ? undefined : 'outline'}
                    label={isReady ? 'Go flying' : 'Skip the rest'}
                    onPress={close}
                />
            }>
            <Copy variant="caption">
                The vario works without any of this. The list stays in Settings,
                for your next region.
            </Copy>
            {GROUPS.map(({ title, isDone }) => {
                const ofGroup = steps.filter(
                    ({ state }) => (state === 'done') === isDone,
                )
                return (
                    ofGroup.length > 0 && (
                        <TitledCard key={title} flush title={title}>
                            {ofGroup.map(step => (
                                <ListRow
                                    key={step.id}
                                    icon={ICONS[step.state]}
                                    title={step.title}
                                    detail={step.detail}
                                    onPress={
                                        isDone && step.id === 'permissions'
                                            ? undefined
                                            : actions[step.id]
                                    }
                                />
                            ))}
                        </TitledCard>
                    )
                )
            })}
            <Copy variant="caption">{useSigningText()}</Copy>
            {isTesting && (
                <SoundCheck
                    onHeard={() => save({ ...firstStart, hasHeardSound: true })}
                    onOpenSound={() => navigate('Sound')}
                    onClose={() => setTesting(false)}
                />
            )}
        </Page>
    )
}

export default ChecklistScreen

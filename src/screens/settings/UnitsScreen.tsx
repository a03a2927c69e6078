import Choice from '@vario/components/atoms/Choice'
import Page from '@vario/components/atoms/Page'
import React from 'react'
import TitledCard from '@vario/components/atoms/TitledCard'
import type { UnitChoice } from '@vario/types/units'
import { unitNames } from '@vario/utils/units'
import { useUnitChoice } from '@vario/hooks/reads/preferences'

const KINDS: [keyof UnitChoice, string][] = [
    ['climb', 'Climb'],
    ['altitude', 'Altitude'],
    ['speed', 'Speed'],
    ['distance', 'Distance'],
]

const UnitsScreen: React.FC = () => {
    const [choice, save] = useUnitChoice()
    return (
        <Page>
            {KINDS.map(([kind, title]) => (
                <TitledCard key={kind} title={title}>
                    <Choice
                        label={title}
                        options={unitNames(kind).map(unit => ({
                            value: unit,
                            label: unit,
                        }))}
                        value={choice[kind]}
                        onChange={unit => save({ ...choice, [kind]: unit })}
                    />
                </TitledCard>
            ))}
        </Page>
    )
}

export default UnitsScreen

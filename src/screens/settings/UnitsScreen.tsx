import Choice from '@vario/components/atoms/Choice'
import Page from '@vario/components/atoms/Page'
import React from 'react'
import Section from '@vario/components/atoms/Section'
import type { UnitChoice } from '@vario/types/units'
import { unitNames } from '@vario/utils/units'
import { useUnitChoice } from '@vario/hooks/use-preferences'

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
                <Section key={kind} title={title}>
                    <Choice
                        label={title}
                        options={unitNames(kind).map(unit => ({
                            value: unit,
                            label: unit,
                        }))}
                        value={choice[kind]}
                        onChange={unit => save({ ...choice, [kind]: unit })}
                    />
                </Section>
            ))}
        </Page>
    )
}

export default UnitsScreen

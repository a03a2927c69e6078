import ChipChoice from '@vario/components/molecules/common/ChipChoice'
import Copy from '@vario/components/atoms/Copy'
import { FIELD_PRESETS } from '@vario/utils/field-presets'
import FieldSlot from '@vario/components/organisms/cockpit/FieldSlot'
import Page from '@vario/components/atoms/Page'
import React from 'react'
import TitledCard from '@vario/components/atoms/TitledCard'
import ToggleRow from '@vario/components/atoms/ToggleRow'
import { space } from '@vario/theme'
import { useFieldChoice } from '@vario/hooks/reads/cockpit'
import { StyleSheet, View } from 'react-native'

const PRESETS = Object.entries(FIELD_PRESETS).map(([name, fields]) => ({
    id: name,
    name,
    fields,
}))
const PAGE_NAMES = { first: 'First page', map: 'Map page' }

const styles = StyleSheet.create({
    slots: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
    toggle: { marginHorizontal: -space.m },
})

const FieldsScreen: React.FC = () => {
    const [choice, choose] = useFieldChoice()
    const preset = PRESETS.find(
        ({ fields }) => JSON.stringify(fields) === JSON.stringify(choice),
    )
    const slots = (
        page: 'first' | 'map',
        ...places: number[]
    ): React.ReactNode => (
        <View style={styles.slots}>
            {places.map(place => (
                <FieldSlot
                    key={place}
                    place={`${PAGE_NAMES[page]}, field ${place + 1}`}
                    id={choice[page][place]}
                    onChoose={id =>
                        choose({
                            ...choice,
                            [page]: choice[page].map((old, at) =>
                                at === place ? id : old,
                            ),
                        })
                    }
                />
            ))}
        </View>
    )

    return (
        <Page>
            <TitledCard title="Presets">
                <ChipChoice
                    label="Presets"
                    options={PRESETS}
                    chosenId={preset?.id ?? null}
                    onChoose={id =>
                        choose(FIELD_PRESETS[id as keyof typeof FIELD_PRESETS])
                    }
                />
            </TitledCard>
            <TitledCard
                title={PAGE_NAMES.first}
                hint="Vario, altitude, speed, heading, wind, distances and waypoint always show.">
                <Copy variant="label">Always in view</Copy>
                {slots('first', 0)}
                <View style={styles.toggle}>
                    <ToggleRow
                        title="As large as the altitude"
                        value={choice.hasLargeField}
                        onChange={hasLargeField =>
                            choose({ ...choice, hasLargeField })
                        }
                    />
                </View>
                <Copy variant="label">In a row, where there is room</Copy>
                {slots('first', 1, 2, 3, 4)}
            </TitledCard>
            <TitledCard
                title={PAGE_NAMES.map}
                hint="Vario, altitude, average, wind, glide and target always show.">
                <Copy variant="label">Beside wind and glide</Copy>
                {slots('map', 0, 1)}
                <Copy variant="label">Beside the target</Copy>
                {slots('map', 2, 3)}
            </TitledCard>
        </Page>
    )
}

export default FieldsScreen

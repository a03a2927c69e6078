import DistanceDialog from './DistanceDialog'
import { space } from '@vario/theme'
import { useLiveScore } from '@vario/hooks/reads/scoring'
import { useUnits } from '@vario/hooks/reads/preferences'
import Instrument, { type Readout } from '@vario/components/atoms/Instrument'
import React, { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { shapeName, shortPointsText } from '@vario/utils/route-names'
import { useClosingReadout, useFaiReadout } from './guide-readouts'

const styles = StyleSheet.create({
    strip: { flex: 1, flexDirection: 'row', gap: space.xs },
    guide: { flex: 1.3 },
})

/** It changes with each fix, and the distances beside it every 10 s. */
const GuideCell: React.FC<{
    useReadout: () => Readout
    onPress: () => void
}> = ({ useReadout, onPress }) => (
    <Instrument {...useReadout()} style={styles.guide} onPress={onPress} />
)

/** The distances so far, and the ways to more points. A tap explains them. */
const DistanceField: React.FC = () => {
    const { distance } = useUnits()
    const score = useLiveScore()
    const [isExplained, setExplained] = useState(false)
    const explain = (): void => setExplained(true)
    const cell = { unit: distance.unit, digits: 3.5, onPress: explain }

    const isFai = score?.triangleType === 'fai'
    const triangle =
        score?.routes.closedTriangle ??
        score?.routes[isFai ? 'faiTriangle' : 'freeTriangle']
    const worth = (points: number | null | undefined): string | undefined =>
        points ? shortPointsText(points) : undefined

    return (
        <View style={styles.strip}>
            <Instrument
                {...cell}
                testID="open-distance"
                label="Open"
                value={distance.number(score?.openKm)}
                note={
                    score
                        ? `line ${distance.number(score.straightKm)}`
                        : undefined
                }
            />
            <Instrument
                {...cell}
                testID="three-tp-distance"
                label="3 TP"
                value={distance.number(score?.threeTpKm)}
                note={worth(score?.routes.threeTp?.worth)}
                noteTone={score?.best === 'threeTp' ? 'accent' : 'inkSoft'}
            />
            <Instrument
                {...cell}
                testID="triangle-distance"
                label={triangle ? shapeName(isFai) : 'Tri'}
                value={distance.number(triangle && score?.triangleKm)}
                note={worth(triangle?.worth)}
                noteTone={score?.best === triangle?.kind ? 'accent' : 'inkSoft'}
            />
            <GuideCell useReadout={useClosingReadout} onPress={explain} />
            <GuideCell useReadout={useFaiReadout} onPress={explain} />
            {isExplained ? (
                <DistanceDialog
                    score={score}
                    onClose={() => setExplained(false)}
                />
            ) : null}
        </View>
    )
}

export default DistanceField

import ClosingField from '@vario/components/molecules/scoring/ClosingField'
import DistanceDialog from './DistanceDialog'
import Instrument from '@vario/components/atoms/Instrument'
import { pointsText } from '@vario/utils/route-names'
import { space } from '@vario/theme'
import { useUnits } from '@vario/hooks/reads/preferences'
import React, { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useClosingAdvice, useLiveScore } from '@vario/hooks/reads/scoring'

const TRIANGLE_LABELS = { none: 'Tri', flat: 'Flat', fai: 'FAI' }

const styles = StyleSheet.create({
    strip: { flex: 1, flexDirection: 'row', gap: space.xs },
    closing: { flex: 1.7 },
})

/** The distances so far, and the way to close the triangle in the making. A tap explains them. */
const DistanceField: React.FC = () => {
    const { distance } = useUnits()
    const score = useLiveScore()
    const advice = useClosingAdvice()
    const [isExplained, setExplained] = useState(false)
    const explain = (): void => setExplained(true)
    const cell = { unit: distance.unit, digits: 3.5, onPress: explain }

    const type = score?.triangleType ?? 'none'
    const triangle =
        score?.routes.closedTriangle ??
        score?.routes[type === 'fai' ? 'faiTriangle' : 'freeTriangle']
    const worth = (points: number | null | undefined): string | undefined =>
        points ? pointsText(points, points < 100 ? 1 : 0) : undefined

    return (
        <View style={styles.strip}>
            <Instrument
                {...cell}
                testID="open-distance"
                label="Open"
                value={distance.number(score?.openKm)}
                note={
                    score
                        ? `line ${distance.number(score.straightKm, score.straightKm < 100 ? 1 : 0)}`
                        : undefined
                }
            />
            <Instrument
                {...cell}
                testID="three-tp-distance"
                label="3 TP"
                value={distance.number(score?.threeTpKm)}
                note={worth(score?.threeTpKm)}
                noteTone={score?.best === 'threeTp' ? 'accent' : 'inkSoft'}
            />
            <Instrument
                {...cell}
                testID="triangle-distance"
                label={TRIANGLE_LABELS[type]}
                value={distance.number(triangle && score?.triangleKm)}
                note={worth(triangle?.xcontestPoints)}
                noteTone={score?.best === triangle?.kind ? 'accent' : 'inkSoft'}
            />
            <ClosingField
                advice={advice}
                onPress={explain}
                style={styles.closing}
            />
            {isExplained ? (
                <DistanceDialog
                    score={score}
                    advice={advice}
                    onClose={() => setExplained(false)}
                />
            ) : null}
        </View>
    )
}

export default DistanceField

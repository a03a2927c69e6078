import type { Companion } from '@vario/hooks/together/use-party'
import Copy from '@vario/components/atoms/Copy'
import type { LineUp } from '@vario/formats/globe/messages'
import PilotName from './PilotName'
import React from 'react'
import Tappable from '@vario/components/atoms/Tappable'
import { View } from 'react-native'
import { useUnits } from '@vario/hooks/reads/preferences'
import { whereaboutsAt } from '@vario/engine/book/together'
import { corner, space, themedStyles } from '@vario/theme'

interface PartyReadoutProps {
    party: readonly Companion[]
    lineUp: LineUp
    t: number
    /** Whether the camera is with the leader. */
    isFollowing: boolean
    onFollow: (leader: number) => void
}

const PHASES = { waiting: 'Waiting', unlogged: 'No log', landed: 'Landed' }

const useStyles = themedStyles(palette => ({
    row: { flexDirection: 'row', paddingHorizontal: space.xs },
    cell: { flex: 1, alignItems: 'center', padding: 2, borderRadius: corner.s },
    followed: { backgroundColor: palette.panel },
    value: { fontSize: 15 },
}))

/** Each pilot's name, height and climb at the playback's moment. A tap follows that pilot. */
const PartyReadout: React.FC<PartyReadoutProps> = props => {
    const { party, lineUp, t, isFollowing, onFollow } = props
    const styles = useStyles()
    const { altitude, climb } = useUnits()
    return (
        <View testID="party-readout" style={styles.row}>
            {party.map(({ name, color, profile }, i) => {
                const { fix, phase } = whereaboutsAt(
                    profile,
                    t + lineUp.shiftsMs[i],
                )
                const [first, second] =
                    phase === 'flying'
                        ? [
                              altitude.text(profile.altM[fix]),
                              climb.text(profile.varioMs[fix]),
                          ]
                        : [altitude.text(null), PHASES[phase]]
                return (
                    <Tappable
                        key={i}
                        aria-label={`Follow ${name}: ${first}, ${second}`}
                        style={[
                            styles.cell,
                            isFollowing &&
                                lineUp.leader === i &&
                                styles.followed,
                        ]}
                        onPress={() => onFollow(i)}>
                        <PilotName {...{ name, color }} />
                        <Copy
                            variant="strong"
                            numberOfLines={1}
                            allowFontScaling={false}
                            style={styles.value}>
                            {first}
                        </Copy>
                        <Copy
                            variant="caption"
                            numberOfLines={1}
                            allowFontScaling={false}>
                            {second}
                        </Copy>
                    </Tappable>
                )
            })}
        </View>
    )
}

export default PartyReadout

import React from 'react'
import Tag from '@vario/components/atoms/Tag'
import VarioSourceTag from '@vario/components/molecules/cockpit/VarioSourceTag'
import { liveText } from '@vario/utils/live-text'
import { space } from '@vario/theme'
import { useLiveSession } from '@vario/hooks/reads/live'
import { useReplay } from '@vario/hooks/cockpit-actions/use-replay'
import { useUnsaidPreflight } from '@vario/hooks/reads/backup'
import { QUIET_LABELS, useQuiet } from '@vario/hooks/sound-actions/use-quiet'
import { StyleSheet, View } from 'react-native'

const styles = StyleSheet.create({
    tags: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignSelf: 'stretch',
        alignItems: 'center',
        justifyContent: 'center',
        gap: space.s,
        minHeight: 24,
    },
})

/** Every warning of the flight screen that is not a banner or a sign of life. */
const WarningTags: React.FC = () => {
    const isReplay = useReplay().status !== null
    const items = useUnsaidPreflight()
    const [quiet] = useQuiet()
    const live = useLiveSession()
    return (
        <View style={styles.tags}>
            {isReplay && <Tag label="REPLAY" tone="accent" />}
            <VarioSourceTag />
            {quiet && <Tag label={QUIET_LABELS[quiet].full} />}
            {items.map(({ id, label }) => (
                <Tag key={id} label={label} tone="caution" />
            ))}
            {live.state === 'live' && (
                <Tag label={liveText(live)} tone="lift" />
            )}
            {live.state !== 'live' && live.state !== 'off' && (
                <Tag label={`Live: ${liveText(live)}`} tone="caution" />
            )}
        </View>
    )
}

export default WarningTags

import React from 'react'
import Tag from '@vario/components/atoms/Tag'
import { space } from '@vario/theme'
import { useLogging } from '@vario/hooks/logging-actions/use-logging'
import { useMute } from '@vario/hooks/sound-actions/use-mute'
import { useReplay } from '@vario/hooks/cockpit-actions/use-replay'
import { QUIET_LABELS, useQuiet } from '@vario/hooks/sound-actions/use-quiet'
import { StyleSheet, View } from 'react-native'

const styles = StyleSheet.create({
    tags: {
        position: 'absolute',
        top: 2,
        right: 0,
        alignItems: 'flex-end',
        gap: space.xs,
        pointerEvents: 'none',
    },
})

/** What the first page's buttons would tell, and a pilot must not miss on the map page. */
const MapTags: React.FC = () => {
    const { status } = useReplay()
    const [muted] = useMute()
    const [quiet] = useQuiet()
    const { state } = useLogging()
    return (
        <View style={styles.tags}>
            {status && <Tag label={`REPLAY ${status.speed}×`} tone="accent" />}
            {state !== 'logging' && <Tag label="Not logging" tone="caution" />}
            {muted && <Tag label="Muted" tone="caution" />}
            {quiet && <Tag label={QUIET_LABELS[quiet].short} tone="caution" />}
        </View>
    )
}

export default MapTags

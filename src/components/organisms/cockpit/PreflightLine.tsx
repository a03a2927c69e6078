import Copy from '@vario/components/atoms/Copy'
import Glyph from '@vario/components/atoms/Glyph'
import GlyphButton from '@vario/components/atoms/GlyphButton'
import ListRow from '@vario/components/atoms/ListRow'
import Popup from '@vario/components/atoms/Popup'
import type { PreflightItem } from '@vario/types/notices'
import { StyleSheet } from 'react-native'
import Tappable from '@vario/components/atoms/Tappable'
import { useAppNavigation } from '@vario/hooks/use-app-navigation'
import { useFlightState } from '@vario/hooks/reads/flight'
import { useOpenSystemSettings } from '@vario/hooks/cockpit-actions/use-open-system-settings'
import { usePreflightItems } from '@vario/hooks/reads/notices'
import { useUnsignedNotice } from '@vario/hooks/book-queries/use-signing'
import React, { useState } from 'react'
import { space, touch } from '@vario/theme'

interface PreflightLineProps {
    /** Only an icon, and only when something is not ready. */
    compact: boolean
}

const styles = StyleSheet.create({
    line: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.s,
        height: touch.flight,
        paddingLeft: space.xs,
    },
    text: { flex: 1, fontSize: 14 },
})

/** What is not ready for flight; a tap explains each item. */
const PreflightLine: React.FC<PreflightLineProps> = ({ compact }) => {
    const items = [...usePreflightItems(), ...useUnsignedNotice()]
    const satellites = useFlightState(state => state.satCount)
    const navigation = useAppNavigation()
    const openSystemSettings = useOpenSystemSettings()
    const [open, setOpen] = useState(false)

    const ready = items.length === 0
    const text = ready
        ? `Ready${satellites === null ? '' : ` · ${satellites} satellites`}`
        : items.map(item => item.label).join(' · ')
    const label = `Pre-flight: ${text}`

    const remedy = ({
        screen,
        systemSettings,
    }: PreflightItem): (() => void) | undefined => {
        if (!screen)
            return systemSettings ? () => openSystemSettings() : undefined
        return () => {
            setOpen(false)
            navigation.navigate(screen)
        }
    }
    // With one thing to mend, the line leads straight to it.
    const press =
        (items.length === 1 && items[0].screen && remedy(items[0])) ||
        (() => setOpen(true))

    return (
        <>
            {compact ? (
                !ready && (
                    <GlyphButton
                        icon="alert"
                        tone="caution"
                        size="flight"
                        label={label}
                        onPress={() => setOpen(true)}
                    />
                )
            ) : (
                <Tappable
                    aria-label={label}
                    style={styles.line}
                    onPress={press}>
                    <Glyph
                        name={ready ? 'check-circle' : 'alert'}
                        tone={ready ? 'lift' : 'caution'}
                    />
                    <Copy
                        variant="strong"
                        tone={ready ? 'ink' : 'caution'}
                        numberOfLines={2}
                        maxFontSizeMultiplier={1.2}
                        style={styles.text}>
                        {text}
                    </Copy>
                </Tappable>
            )}
            <Popup
                visible={open}
                title="Pre-flight"
                onClose={() => setOpen(false)}>
                {ready ? (
                    <Copy>
                        Fix, barometer, volume, battery, permissions and terrain
                        are ready.
                    </Copy>
                ) : null}
                {items.map(item => (
                    <ListRow
                        key={item.id}
                        title={item.label}
                        detail={item.detail}
                        onPress={remedy(item)}
                    />
                ))}
            </Popup>
        </>
    )
}

export default PreflightLine

import Copy from '@vario/components/atoms/Copy'
import Glyph from '@vario/components/atoms/Glyph'
import React from 'react'
import Tappable from '@vario/components/atoms/Tappable'
import { useAppNavigation } from '@vario/hooks/use-app-navigation'
import { useMissingTile } from '@vario/hooks/terrain-view/use-terrain-status'
import { corner, space, themedStyles, touch } from '@vario/theme'

const useStyles = themedStyles(palette => ({
    notice: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.s,
        minHeight: touch.flight,
        paddingHorizontal: space.m,
        borderRadius: corner.m,
        borderWidth: 2,
        borderColor: palette.caution,
    },
    text: { flex: 1 },
}))

/** Says that only coarse terrain covers the pilot, and leads to the import. */
const CoarseTerrainNotice: React.FC = () => {
    const styles = useStyles()
    const navigation = useAppNavigation()
    const tile = useMissingTile()
    if (!tile) return null
    const text = `Only coarse terrain here: ridges are missing. Import tile ${tile}.`
    return (
        <Tappable
            aria-label={text}
            style={styles.notice}
            onPress={() => navigation.navigate('TerrainData')}>
            <Glyph name="terrain" tone="caution" />
            <Copy
                variant="label"
                tone="caution"
                maxFontSizeMultiplier={1.2}
                style={styles.text}>
                {text}
            </Copy>
            <Glyph name="chevron-right" tone="caution" />
        </Tappable>
    )
}

export default CoarseTerrainNotice

import Copy from '@vario/components/atoms/Copy'
import Glyph from '@vario/components/atoms/Glyph'
import React from 'react'
import Tappable from '@vario/components/atoms/Tappable'
import { useAppNavigation } from '@vario/hooks/use-app-navigation'
import { corner, space, themedStyles, touch } from '@vario/theme'

interface TerrainDataLinkProps {
    text: string
}

const useStyles = themedStyles(palette => ({
    notice: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.s,
        minHeight: touch.flight,
        paddingHorizontal: space.m,
        paddingVertical: space.xs,
        borderRadius: corner.m,
        borderWidth: 2,
        borderColor: palette.caution,
    },
    text: { flex: 1 },
}))

/** A caution about missing terrain, which leads to the import. */
const TerrainDataLink: React.FC<TerrainDataLinkProps> = ({ text }) => {
    const styles = useStyles()
    const navigation = useAppNavigation()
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

export default TerrainDataLink

import Glyph from './Glyph'
import React from 'react'
import Tappable from './Tappable'
import { themedStyles, touch } from '@vario/theme'

interface MapButtonProps extends React.PropsWithChildren {
    /** Without one, the children are its face. */
    icon?: string
    /** What a screen reader says. */
    label: string
    onPress: () => void
    /** `flight` is large enough for gloves. */
    size?: keyof typeof touch
}

const useStyles = themedStyles(palette => ({
    button: {
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 1,
        borderRadius: touch.flight / 2,
        borderColor: palette.rule,
        backgroundColor: palette.panel,
    },
    ground: { width: touch.ground, height: touch.ground },
    flight: { width: touch.flight, height: touch.flight },
}))

/** A round button that floats over a map. */
const MapButton: React.FC<MapButtonProps> = ({
    icon,
    label,
    onPress,
    size = 'flight',
    children,
}) => {
    const styles = useStyles()
    return (
        <Tappable
            aria-label={label}
            style={[styles.button, styles[size]]}
            onPress={() => onPress()}>
            {icon ? (
                <Glyph
                    name={icon}
                    tone="ink"
                    size={size === 'flight' ? 30 : 24}
                />
            ) : (
                children
            )}
        </Tappable>
    )
}

export default MapButton

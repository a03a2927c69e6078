import Glyph from './Glyph'
import ListRow from './ListRow'
import React from 'react'
import Tappable from './Tappable'

interface ToggleRowProps {
    title: string
    detail?: string
    icon?: string
    value: boolean
    onChange: (value: boolean) => void
}

/** An on/off setting. The whole row is its target. */
const ToggleRow: React.FC<ToggleRowProps> = ({ value, onChange, ...row }) => (
    <Tappable
        role="switch"
        aria-label={row.title}
        aria-checked={value}
        onPress={() => onChange(!value)}>
        <ListRow
            {...row}
            end={
                <Glyph
                    name={value ? 'toggle-switch' : 'toggle-switch-off-outline'}
                    size={48}
                    tone={value ? 'accent' : 'inkSoft'}
                />
            }
        />
    </Tappable>
)

export default ToggleRow

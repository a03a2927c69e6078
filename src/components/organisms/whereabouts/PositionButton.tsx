import GlyphButton from '@vario/components/atoms/GlyphButton'
import MapButton from '@vario/components/atoms/MapButton'
import Popup from '@vario/components/atoms/Popup'
import PositionReport from './PositionReport'
import React, { useState } from 'react'

const PositionButton: React.FC<{ onMap?: boolean }> = ({ onMap }) => {
    const Button = onMap ? MapButton : GlyphButton
    const [open, setOpen] = useState(false)
    return (
        <>
            <Button
                icon="map-marker-account"
                label="My position"
                size="flight"
                onPress={() => setOpen(true)}
            />
            <Popup
                visible={open}
                title="My position"
                onClose={() => setOpen(false)}>
                <PositionReport />
            </Popup>
        </>
    )
}

export default PositionButton

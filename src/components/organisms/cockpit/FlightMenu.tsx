import GlyphButton from '@vario/components/atoms/GlyphButton'
import ListRow from '@vario/components/atoms/ListRow'
import Popup from '@vario/components/atoms/Popup'
import QuietToggles from '@vario/components/organisms/sound/QuietToggles'
import { useAppNavigation } from '@vario/hooks/use-app-navigation'
import React, { useState } from 'react'
import { useIsLogging, usePower } from '@vario/hooks/cockpit-actions/use-power'

const FlightMenu: React.FC = () => {
    const [open, setOpen] = useState(false)
    const navigation = useAppNavigation()
    const { setOn } = usePower()
    const logging = useIsLogging()
    const close = (): void => setOpen(false)
    const closeAnd = (action: () => void) => () => {
        close()
        action()
    }

    return (
        <>
            <GlyphButton
                icon="dots-vertical"
                label="More"
                size="flight"
                onPress={() => setOpen(true)}
            />
            <Popup visible={open} title="Vario" onClose={close}>
                <ListRow
                    icon="lock"
                    title="Backup mode"
                    detail="A black, locked screen with vario and altitude"
                    onPress={closeAnd(() => navigation.navigate('Backup'))}
                />
                <ListRow
                    icon="altimeter"
                    title="Altimeter"
                    detail="QNH, known altitude or site"
                    onPress={closeAnd(() => navigation.navigate('Altimeter'))}
                />
                <ListRow
                    icon="view-dashboard"
                    title="Fields"
                    detail="Choose the extra fields, or a preset"
                    onPress={closeAnd(() => navigation.navigate('Fields'))}
                />
                <ListRow
                    icon="play-circle"
                    title="Replay"
                    detail="Fly the demo or an IGC file"
                    onPress={closeAnd(() => navigation.navigate('Replay'))}
                />
                <QuietToggles />
                <ListRow
                    icon="power"
                    title="Switch off"
                    detail={
                        logging
                            ? 'Stop logging first'
                            : 'Stops the sensors and GNSS, to spare the battery'
                    }
                    onPress={logging ? undefined : closeAnd(() => setOn(false))}
                />
            </Popup>
        </>
    )
}

export default FlightMenu

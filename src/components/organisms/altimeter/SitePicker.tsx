import ActionButton from '@vario/components/atoms/ActionButton'
import Copy from '@vario/components/atoms/Copy'
import Popup from '@vario/components/atoms/Popup'
import React from 'react'
import type { Site } from '@vario/types/geo'
import SiteRow from '@vario/components/molecules/altimeter/SiteRow'
import { View } from 'react-native'
import { useAppNavigation } from '@vario/hooks/use-app-navigation'
import { useSaveSite } from '@vario/hooks/altimeter-actions/use-save-site'
import { useSites } from '@vario/hooks/reads/altimeter'
import { useSitesOnOffer } from '@vario/hooks/terrain-view/use-glides'

interface SitePickerProps {
    title: string
    onPick: (site: Site) => void
    /** Called whenever the dialog should close: before `onPick` too. */
    onClose: () => void
}

const SitePicker: React.FC<SitePickerProps> = ({ title, onPick, onClose }) => {
    const navigation = useAppNavigation()
    const sites = useSites()
    const offered = useSitesOnOffer()
    const saveSite = useSaveSite()
    const closeAnd = (action: () => void) => (): void => {
        onClose()
        action()
    }
    return (
        <Popup
            visible
            title={title}
            onClose={onClose}
            actions={
                <>
                    <ActionButton
                        kind="plain"
                        label="Cancel"
                        onPress={onClose}
                    />
                    <ActionButton
                        kind="outline"
                        label="Add a site"
                        onPress={closeAnd(() =>
                            navigation.navigate('SiteForm'),
                        )}
                    />
                </>
            }>
            <View>
                {sites.length + offered.length === 0 && (
                    <Copy>
                        No sites yet. Add your start or landing site first.
                    </Copy>
                )}
                {sites.map(site => (
                    <SiteRow
                        key={site.id}
                        site={site}
                        onPress={closeAnd(() => onPick(site))}
                    />
                ))}
                {offered.length > 0 && (
                    <Copy variant="caption">
                        Near you in your waypoint files. The one that you pick
                        joins your sites.
                    </Copy>
                )}
                {offered.map(site => (
                    <SiteRow
                        key={site.id}
                        site={site}
                        onPress={() =>
                            saveSite.mutate(site, {
                                onSuccess: closeAnd(() => onPick(site)),
                            })
                        }
                    />
                ))}
            </View>
        </Popup>
    )
}

export default SitePicker

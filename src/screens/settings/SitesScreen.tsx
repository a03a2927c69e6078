import ActionButton from '@vario/components/atoms/ActionButton'
import Page from '@vario/components/atoms/Page'
import Placard from '@vario/components/molecules/common/Placard'
import React from 'react'
import SiteRow from '@vario/components/molecules/altimeter/SiteRow'
import TitledCard from '@vario/components/atoms/TitledCard'
import { useAppNavigation } from '@vario/hooks/use-app-navigation'
import { useSites } from '@vario/hooks/reads/altimeter'

const SitesScreen: React.FC = () => {
    const navigation = useAppNavigation()
    const sites = useSites()
    return (
        <Page
            footer={
                <ActionButton
                    icon="plus"
                    label="Add a site"
                    onPress={() => navigation.navigate('SiteForm')}
                />
            }>
            {sites.length === 0 ? (
                <Placard
                    icon="map-marker-plus-outline"
                    message="No sites yet. A site sets the altimeter, names your flights, and can be the target of a glide."
                />
            ) : (
                <TitledCard flush>
                    {sites.map(site => (
                        <SiteRow
                            key={site.id}
                            site={site}
                            onPress={() =>
                                navigation.navigate('SiteForm', {
                                    siteId: site.id,
                                })
                            }
                        />
                    ))}
                </TitledCard>
            )}
        </Page>
    )
}

export default SitesScreen

import Placard from '@vario/components/molecules/common/Placard'
import React from 'react'
import RouteForm from '@vario/components/organisms/routes/RouteForm'
import type { SettingsRoutes } from '@vario/types/navigation'
import { useAeroLibrary } from '@vario/hooks/reads/aero'
import { useRoutes } from '@vario/hooks/reads/waypoints'
import { type RouteProp, useRoute } from '@react-navigation/native'

const RouteEditorScreen: React.FC = () => {
    const routeId =
        useRoute<RouteProp<SettingsRoutes, 'RouteEditor'>>().params?.routeId
    const { all, own } = useRoutes()
    const { ready } = useAeroLibrary()
    if (!ready) return <Placard state="loading" message="Loading waypoints…" />
    return (
        <RouteForm
            route={all.find(({ id }) => id === routeId)}
            isOwn={own.some(({ id }) => id === routeId)}
        />
    )
}

export default RouteEditorScreen

import type { AllRoutes } from '@vario/types/navigation'
import Placard from '@vario/components/molecules/common/Placard'
import PlanForm from '@vario/components/organisms/routes/PlanForm'
import React from 'react'
import RouteForm from '@vario/components/organisms/routes/RouteForm'
import { useAeroLibrary } from '@vario/hooks/reads/aero'
import { useRoutes } from '@vario/hooks/reads/waypoints'
import { type RouteProp, useRoute } from '@react-navigation/native'

/** A route as a list, or as a triangle on the map. */
const RouteEditorScreen: React.FC = () => {
    const { name, params } =
        useRoute<RouteProp<AllRoutes, 'RouteEditor' | 'Planner'>>()
    const { all, own } = useRoutes()
    const { ready } = useAeroLibrary()
    if (!ready) return <Placard state="loading" message="Loading waypoints…" />
    const Form = name === 'Planner' ? PlanForm : RouteForm
    return (
        <Form
            route={all.find(({ id }) => id === params?.routeId)}
            isOwn={own.some(({ id }) => id === params?.routeId)}
        />
    )
}

export default RouteEditorScreen

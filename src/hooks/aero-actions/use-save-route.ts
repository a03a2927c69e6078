import type { Route } from '@vario/types/aero'
import { nanoid } from '@reduxjs/toolkit'
import { runtime } from '@vario/services/data/instance'
import { useState } from 'react'
import { type UseMutationResult, useMutation } from '@tanstack/react-query'
import { activateRoute, saveRoute } from '@vario/services/data/waypoints/routes'

/** Saves a form's route under one id, however often Save is pressed. An imported route is saved as a copy. */
export const useSaveRoute = (
    original: Route | undefined,
    { isOwn, activates = false }: { isOwn: boolean; activates?: boolean },
): UseMutationResult<void, Error, Omit<Route, 'id'>> => {
    const [id] = useState(() => (isOwn && original ? original.id : nanoid()))
    return useMutation({
        mutationFn: async draft => {
            await saveRoute(runtime.settings, { ...draft, id }, original?.id)
            if (activates) await activateRoute(runtime.settings, id)
        },
    })
}

import { defineTask } from 'expo-task-manager'
import {
    Accuracy,
    ActivityType,
    type LocationObject,
    hasStartedLocationUpdatesAsync,
    startLocationUpdatesAsync,
    stopLocationUpdatesAsync,
} from 'expo-location'

const TASK = 'flight-location'

let listener: ((locations: LocationObject[]) => void) | null = null

// A task must be defined as the bundle loads. Its errors only mean "no fix yet", which the flight computer sees for itself.
defineTask<{ locations?: LocationObject[] } | null>(TASK, async ({ data }) => {
    if (data?.locations) listener?.(data.locations)
})

/**
 * Only the task goes on in the background, and only it gives ellipsoid height on iOS. On Android it runs under
 * FlightService: a service of its own would show a second notification, and could not be started after a kill.
 */
export const startLocationTask = async (
    onLocations: (locations: LocationObject[]) => void,
): Promise<void> => {
    listener = onLocations
    await startLocationUpdatesAsync(TASK, {
        accuracy: Accuracy.BestForNavigation,
        activityType: ActivityType.Airborne,
        timeInterval: 1000,
        distanceInterval: 0,
        deferredUpdatesInterval: 0,
        deferredUpdatesDistance: 0,
        // The native default is true, and paused updates never resume by themselves.
        pausesUpdatesAutomatically: false,
        showsBackgroundLocationIndicator: true,
    })
}

export const stopLocationTask = async (): Promise<void> => {
    listener = null
    if (await hasStartedLocationUpdatesAsync(TASK))
        await stopLocationUpdatesAsync(TASK)
}

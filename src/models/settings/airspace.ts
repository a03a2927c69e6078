import { setting } from './spec'
import { z } from 'zod'

/** Classes that are neither drawn nor alerted. A class that is new to the app starts switched on. */
export const hiddenAirspaceClasses = setting({
    title: 'airspace classes',
    owner: 'pilot',
    schema: z.array(z.string()),
    initial: [],
})

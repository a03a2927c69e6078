import { FlightComputer } from '@vario/engine/flight/computer'

/** The app's one flight computer. It runs whether or not a screen is mounted. */
export const computer = new FlightComputer()

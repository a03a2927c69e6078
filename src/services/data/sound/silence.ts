import { defineReading } from '@vario/services/data/cockpit/readings'

/** Holds the vario tone back, apart from Mute: backup mode sets it until take-off. Alerts still sound. */
export const toneHeldBack = defineReading('toneHeldBack', false)

import { defineReading } from '@vario/services/data/cockpit/readings'

/** Holds the vario tone back, apart from Mute: backup mode sets it until take-off. Alerts still sound. */
export const toneHeldBack = defineReading('toneHeldBack', false)

/** The Mute button. It is not stored: a vario that starts muted would be taken for still air. */
export const muted = defineReading('muted', false)

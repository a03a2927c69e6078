import { runtime } from '@vario/services/data/instance'
import { useEffect } from 'react'

/** A pilot who locks the screen on the ground is about to launch. */
export const useBackupMode = (): void =>
    useEffect(() => runtime.quiet.awaitTakeoff(), [])

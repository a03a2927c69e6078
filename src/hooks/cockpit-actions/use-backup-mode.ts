import { runtime } from '@vario/services/data/instance'
import { useEffect } from 'react'

export const useBackupMode = (): void =>
    useEffect(() => {
        runtime.quiet.setBackupMode(true)
        return () => runtime.quiet.setBackupMode(false)
    }, [])

import { unitsSetting } from '@vario/services/data/settings/general'
import { useMemo } from 'react'
import { useSetting } from './use-setting'
import { type Units, unitsFor } from '@vario/utils/units'

export const useUnits = (): Units => {
    const choice = useSetting(unitsSetting)
    return useMemo(() => unitsFor(choice), [choice])
}

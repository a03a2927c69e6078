import { DASH } from '@vario/utils/units'
import type { GlidePlan } from '@vario/engine/terrain/glide-planner'
import type { Readout } from '@vario/components/atoms/Instrument'
import TargetPicker from './TargetPicker'
import { useAppNavigation } from '@vario/hooks/use-app-navigation'
import { useState } from 'react'
import { useTurn } from '@vario/hooks/map-view/use-turn'
import { useUnits } from '@vario/hooks/reads/preferences'
import type {
    FieldEntry,
    FieldReadout,
} from '@vario/components/organisms/cockpit/fields'
import {
    type Gap,
    useAirspaceAbove,
    useAirspaceAhead,
} from '@vario/hooks/terrain-view/use-airspace-gaps'
import { arrivalReadout, roughUnless } from '@vario/utils/glide-words'
import {
    useNearestLandings,
    useTargetPlan,
} from '@vario/hooks/terrain-view/use-glides'

/** An arrival height, whose tap lists the landings. */
const useArrival = (label: string, plan: GlidePlan | null): FieldReadout => {
    const navigation = useAppNavigation()
    const [isOpen, setOpen] = useState(false)
    return {
        label,
        digits: 4,
        ...arrivalReadout(plan, useUnits()),
        onPress: () => setOpen(true),
        dialog: isOpen && (
            <TargetPicker
                onClose={() => setOpen(false)}
                onUseMap={() => navigation.navigate('Map')}
            />
        ),
    }
}

const useBestLanding = (): FieldReadout => {
    const [best] = useNearestLandings() ?? []
    const readout = useArrival('Landing', best?.plan ?? null)
    return {
        ...readout,
        testID: 'best-landing',
        note: readout.tone === 'lift' ? best.target.name : readout.note,
        turnDeg: useTurn(best?.plan?.bearingDeg),
    }
}

const gapReadout = (
    gap: Gap | null,
    number: (gapM: number) => string,
): Pick<Readout, 'value' | 'note'> =>
    gap && gap !== 'none'
        ? {
              value: roughUnless(!gap.isRough, number(gap.gapM)),
          }
        : { value: DASH, note: gap ?? undefined }

/** The flight screen's fields for the final glide and for airspace. */
export const GLIDE_FIELDS: Record<string, FieldEntry> = {
    arrival: {
        name: 'Arrival height',
        about: 'Above the target, coloured by the verdict. A tap lists the landings',
        useReadout: () => ({
            ...useArrival('Arrival', useTargetPlan()),
            testID: 'arrival',
        }),
    },
    bestLanding: {
        name: 'Best landing',
        about: 'The way to the safest landing near, and the arrival height there',
        useReadout: useBestLanding,
    },
    airspaceAhead: {
        name: 'Airspace ahead',
        about: 'The distance to the next one on your track, at your height',
        useReadout: () => {
            const { distance } = useUnits()
            return {
                testID: 'airspace-ahead',
                label: 'Zone in',
                unit: distance.unit,
                digits: 3.5,
                ...gapReadout(useAirspaceAhead(), gapM =>
                    distance.number(gapM / 1000),
                ),
            }
        },
    },
    airspaceAbove: {
        name: 'Airspace above',
        about: 'The height left under the lowest one over you',
        useReadout: () => {
            const { altitude } = useUnits()
            return {
                testID: 'airspace-above',
                label: 'Zone up',
                unit: altitude.unit,
                digits: 4,
                ...gapReadout(useAirspaceAbove(), altitude.number),
            }
        },
    },
}

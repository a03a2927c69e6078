import type { MissingTile } from '@vario/engine/terrain/coverage'
import type { PreflightItem } from '@vario/types/notices'
import type { Wing } from '@vario/types/terrain'
import { countText } from './flight-text'

/** A first cross-country flight. */
export const AIRSPACE_RADIUS_M = 30_000

export interface ChecklistFacts {
    pilotName: string
    /** Null until the pilot has saved one. */
    wing: Wing | null
    /** The pre-flight line's items that are about permissions. */
    refusals: readonly PreflightItem[]
    hasAirspaceFile: boolean
    /** Around the pilot, or else their first site. Null while there is neither. */
    region: {
        name: string
        missingTiles: readonly MissingTile[]
        airspaceCount: number
    } | null
    hasHeardSound: boolean
}

export interface ChecklistStep {
    id: 'pilot' | 'wing' | 'permissions' | 'terrain' | 'airspace' | 'sound'
    title: string
    detail: string
    state: 'done' | 'open' | 'unknown'
}

type Verdict = [ChecklistStep['state'], detail: string]

const NO_REGION = 'Wait for a position or add a site, to see what you need.'

const terrainVerdict = ({ region }: ChecklistFacts): Verdict => {
    if (!region) return ['unknown', NO_REGION]
    const names = region.missingTiles.map(({ name }) => name)
    return names.length === 0
        ? ['done', `The ground ${region.name} is covered.`]
        : [
              'open',
              `Missing ${region.name}: ${names.join(', ')}. Without terrain, no glide is checked for ridges.`,
          ]
}

const airspaceVerdict = ({
    region,
    hasAirspaceFile,
}: ChecklistFacts): Verdict => {
    if (!hasAirspaceFile)
        return [
            'open',
            'Import the OpenAir file of your country. Without one, nothing warns of airspace.',
        ]
    if (!region) return ['unknown', NO_REGION]
    return region.airspaceCount === 0
        ? [
              'open',
              `Your files hold no airspace ${region.name}. Import the file of this country.`,
          ]
        : [
              'done',
              `${countText(region.airspaceCount, 'airspace')} ${region.name}. Near a border, import both countries.`,
          ]
}

/** What a new pilot sets up, and how far each step is. */
export const checklistSteps = (facts: ChecklistFacts): ChecklistStep[] => {
    const { pilotName, wing, refusals, hasHeardSound } = facts
    const step = (
        id: ChecklistStep['id'],
        title: string,
        [state, detail]: Verdict,
    ): ChecklistStep => ({
        id,
        title,
        state,
        detail,
    })
    return [
        step(
            'pilot',
            'Your name',
            pilotName
                ? ['done', pilotName]
                : ['open', 'It goes into your IGC files.'],
        ),
        step(
            'wing',
            'Your wing',
            wing
                ? [
                      'done',
                      `${wing.kind === 'paraglider' ? 'Paraglider' : 'Hang glider'}, glide ratio ${wing.glideRatio}`,
                  ]
                : ['open', 'Its glide ratio decides what is in reach.'],
        ),
        step(
            'permissions',
            'Permissions',
            refusals.length === 0
                ? ['done', 'None is missing.']
                : ['open', refusals.map(({ detail }) => detail).join(' ')],
        ),
        step('terrain', 'Terrain', terrainVerdict(facts)),
        step('airspace', 'Airspace', airspaceVerdict(facts)),
        step(
            'sound',
            'Sound test',
            hasHeardSound
                ? ['done', 'You heard the vario.']
                : [
                      'open',
                      'Hear the vario climb, at the volume that you will fly with.',
                  ],
        ),
    ]
}

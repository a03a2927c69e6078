import { WING_PRESETS } from '@vario/engine/terrain/wing'
import { type ChecklistFacts, checklistSteps } from '@vario/utils/checklist'

const REGION = { name: 'around Annecy', missingTiles: [], airspaceCount: 12 }
const READY: ChecklistFacts = {
    pilotName: 'Test Pilot',
    wing: WING_PRESETS.paraglider,
    refusals: [],
    hasAirspaceFile: true,
    region: REGION,
    hasHeardSound: true,
}
const undone = (change: Partial<ChecklistFacts>) =>
    checklistSteps({ ...READY, ...change })
        .filter(({ state }) => state !== 'done')
        .map(({ id, state, detail }) => `${id} ${state}: ${detail}`)

it.each<[Partial<ChecklistFacts>, RegExp[]]>([
    [{}, []],
    [{ pilotName: '', wing: null }, [/^pilot open/, /^wing open/]],
    [
        { refusals: [{ id: 'location', label: '', detail: 'Allow it.' }] },
        [/^permissions open: Allow it/],
    ],
    [{ region: null }, [/^terrain unknown/, /^airspace unknown/]],
    [
        { region: { ...REGION, airspaceCount: 0 } },
        [/^airspace open: .*no airspace around Annecy/],
    ],
    [
        {
            region: {
                ...REGION,
                missingTiles: [{ name: 'N45E006', under: [], near: [] }],
            },
        },
        [/^terrain open: Missing around Annecy: N45E006/],
    ],
])('with %j, leaves %p', (change, open) =>
    expect(undone(change)).toEqual(
        open.map(each => expect.stringMatching(each)),
    ),
)

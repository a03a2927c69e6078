import { PRESETS } from '@vario/engine/tone/presets'
import { Phone } from '../../../support/phone'
import { importToneFile } from '@vario/services/data/sound/tone-files'
import { lossesOf } from '@vario/formats/tones/losses'
import { namedFile } from '../../../../fixtures/files'

const notesOn = async (threshold: string) =>
    (
        await importToneFile(
            (await new Phone().launch()).settings,
            namedFile(
                'a.txt',
                `${threshold}\ntone=0,400,600,50\ntone=5,900,200,50`,
            ),
        )
    ).notes

test('an import names each threshold that it had to move, and no other', async () => {
    expect(await notesOn('ClimbToneOnThreshold=0.3')).toEqual([])
    expect(await notesOn('ClimbToneOnThreshold=-0.5')).toEqual([
        expect.stringContaining(
            'Pre-lift was moved from -0.2 m/s to -0.51 m/s',
        ),
    ])
    expect(await notesOn('SinkToneOnThreshold=0.5')).toEqual([
        expect.stringMatching(/^Lift was moved/),
        expect.stringMatching(/^Pre-lift was moved/),
    ])
})

test("an export says when it changes the curve's shape", () => {
    const zigzag = (count: number) => ({
        ...PRESETS[0],
        points: Array.from({ length: count }, (_, index) => ({
            climbMs: index / 4,
            freqHz: index % 2 ? 400 : 800,
            cycleMs: 400,
            dutyPct: 50,
        })),
    })
    expect(lossesOf('xctracer', zigzag(5))).toBe('pre-lift and the volumes')
    expect(lossesOf('xctracer', zigzag(20))).toContain('shape')
    expect(lossesOf('skydrop', zigzag(5))).toMatch(/thresholds.*shape/)
})

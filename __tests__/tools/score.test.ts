import type { RuleSetId } from '@vario/types/score'
import { describeWithData } from '../support/shared-data'
import { score } from '../../tools/cli/commands/score'
import { sharedData } from '../../tools/shared-data'

const run = async (file: string, rules: RuleSetId) => {
    const log = jest.spyOn(console, 'log').mockImplementation()
    try {
        await score([sharedData('igc', file)], { whole: true, rules })
        return JSON.parse(log.mock.calls[0][0])
    } finally {
        log.mockRestore()
    }
}

describeWithData('vario score', () => {
    it('changes only the points and their route with the rules', async () => {
        const file = 'xctrack_flat_ffvl-26.37.igc'
        const byXcontest = await run(file, 'xcontest')
        expect(byXcontest).toMatchObject({
            rules: 'xcontest',
            xcontestPoints: 30.786,
            points: 30.786,
        })
        // The league itself gave this flight 26.37.
        expect(await run(file, 'ffvl')).toEqual({
            ...byXcontest,
            rules: 'ffvl',
            points: expect.closeTo(26.37, 1),
            scoredAs: 'flat',
            scoredKm: expect.closeTo(21.99, 2),
            solveMs: expect.any(Number),
        })
    })
})

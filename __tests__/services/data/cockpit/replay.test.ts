import { Phone } from '../../../support/phone'
import { namedFile } from '../../../../fixtures/files'
import { replayFile } from '@vario/services/data/cockpit/replay'

test('a file of one fix is refused, and no replay begins', async () => {
    const app = await new Phone().launch()
    const file = namedFile(
        'one.igc',
        'HFDTE200626\nB1200004600000N00700000EA0200002000',
    )
    await expect(replayFile(app, file, 1)).rejects.toThrow('a single fix')
    expect(app.status.replay.get()).toBeNull()
})

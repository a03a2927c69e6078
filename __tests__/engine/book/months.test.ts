import type { Flight } from '@vario/types/book'
import { sortIntoMonths } from '@vario/engine/book/months'

const flight = (
    id: string,
    year: number,
    month: number,
    marks: Partial<Flight> = {},
) =>
    ({
        id,
        startedAt: new Date(year, month - 1, 1, 0, 30).toISOString(),
        durationS: 600,
        state: 'finished',
        origin: 'logged',
        isRide: false,
        ...marks,
    }) as Flight

describe('sortIntoMonths', () => {
    it('lists replays and corrupt flights without counting them, and sets the rest apart', () => {
        const { open, rides, months } = sortIntoMonths([
            flight('open', 2024, 6, { state: 'recording' }),
            flight('replay', 2024, 6, { origin: 'replay' }),
            flight('ride', 2024, 6, { isRide: true }),
            flight('flown', 2024, 6),
            flight('corrupt', 2023, 6, { state: 'corrupt' }),
        ])
        expect(open).toMatchObject([{ id: 'open' }])
        expect(rides).toMatchObject([{ id: 'ride' }])
        expect(months).toMatchObject([
            {
                flights: [{ id: 'replay' }, { id: 'flown' }],
                flown: 1,
                durationS: 600,
            },
            { flights: [{ id: 'corrupt' }], flown: 0, durationS: 0 },
        ])
    })
})

import { ReplayPacer } from '@vario/engine/flight/replay-pacer'

const pace = (durationS: number, speed: number) => {
    const feed = {
        durationS,
        reachedS: 0,
        advance: (untilS: number) => void (feed.reachedS = untilS),
    }
    return { feed, pacer: new ReplayPacer(feed, speed) }
}

it.each([1, 10, 100])('plays %d seconds in each real second', speed => {
    const { feed, pacer } = pace(10_000, speed)
    for (let tick = 0; tick <= 100; tick++)
        pacer.play(500 + tick * 0.02, null, () => true)
    expect(feed.reachedS).toBeCloseTo(2 * speed, 6)
})

it('stops when its time is up, and does not race to make up for a long stall', () => {
    const { feed, pacer } = pace(10_000, 100)
    pacer.play(0, null, () => true)
    pacer.play(60, null, () => false)
    expect(feed.reachedS).toBe(0.25)
    pacer.play(60, null, () => true)
    expect(feed.reachedS).toBe(50)
})

it('ends exactly at the end of the feed', () => {
    const { feed, pacer } = pace(3.1, 100)
    pacer.play(0, null, () => true)
    pacer.play(1, null, () => true)
    expect([feed.reachedS, pacer.progress]).toEqual([3.1, 1])
})

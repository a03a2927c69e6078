import type { Settings } from '@vario/services/local/settings'
import { type FixMessage, MAX_FOLLOWED } from '@vario/formats/live/messages'

export const followCodes = async (
    { followedPilots }: Settings,
    codes: readonly string[],
): Promise<void> => {
    const pilots = followedPilots.get()
    const added = codes
        .filter(code => !pilots.some(pilot => pilot.shareCode === code))
        .map(shareCode => ({ shareCode, fix: null }))
    if (pilots.length + added.length > MAX_FOLLOWED)
        throw new Error(`You can follow at most ${MAX_FOLLOWED} pilots`)
    await followedPilots.set([...pilots, ...added])
}

export const unfollowCode = (
    { followedPilots }: Settings,
    code: string,
): Promise<void> =>
    followedPilots.set(
        followedPilots.get().filter(pilot => pilot.shareCode !== code),
    )

/** Keeps a fix as its pilot's last known one, unless it is a late arrival from an offline queue. */
export const noteFix = async (
    { followedPilots }: Settings,
    message: FixMessage,
): Promise<void> => {
    const { shareCode, ageS, t: time, ...place } = message
    const t = Date.parse(time)
    const pilots = followedPilots.get()
    const index = pilots.findIndex(pilot => pilot.shareCode === shareCode)
    if (index < 0 || t <= (pilots[index].fix?.t ?? -Infinity)) return
    const fix = { ...place, t, localT: Date.now() - ageS * 1000 }
    await followedPilots.set(
        pilots.map((pilot, at) => (at === index ? { shareCode, fix } : pilot)),
    )
}

import type { Invited } from '@vario/formats/live/invitation'
import type { Settings } from '@vario/services/local/settings'
import { type FixMessage, MAX_FOLLOWED } from '@vario/formats/live/messages'

/** A newer invitation moves a followed code to its server. */
export const followCodes = async (
    { followedPilots }: Settings,
    invited: readonly Invited[],
): Promise<void> => {
    const pilots = new Map(
        followedPilots.get().map(pilot => [pilot.shareCode, pilot]),
    )
    for (const each of invited)
        pilots.set(each.shareCode, {
            fix: null,
            ...pilots.get(each.shareCode),
            ...each,
        })
    if (pilots.size > MAX_FOLLOWED)
        throw new Error(`You can follow at most ${MAX_FOLLOWED} pilots`)
    await followedPilots.set([...pilots.values()])
}

/** An empty nickname brings the code back. */
export const namePilot = (
    { followedPilots }: Settings,
    code: string,
    nickname: string,
): Promise<void> =>
    followedPilots.set(
        followedPilots
            .get()
            .map(pilot =>
                pilot.shareCode === code
                    ? { ...pilot, nickname: nickname || undefined }
                    : pilot,
            ),
    )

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
        pilots.map((pilot, at) => (at === index ? { ...pilot, fix } : pilot)),
    )
}

import { Viewer } from '@vario/services/data/live/viewer'
import { followedPilots } from '@vario/services/local/live'
import { noteFix } from '@vario/services/data/live/followed'
import { reportError } from '@vario/services/device/crash-reports'
import { useServerUrl } from './use-live-settings'
import { useSetting } from './use-setting'
import type { FollowedPilot, ReadOutcome } from '@vario/types/live'
import { useEffect, useState } from 'react'

/** The followed pilots with their last known fixes. The socket is open only while `watching`. */
export const useFollowedPilots = (watching: boolean): FollowedPilot[] => {
    const pilots = useSetting(followedPilots)
    const serverUrl = useServerUrl()
    const [outcomes, setOutcomes] = useState<Record<string, ReadOutcome>>({})
    const wanted = watching && pilots.length > 0

    useEffect(() => {
        if (!wanted || !serverUrl) return
        const viewer = new Viewer(serverUrl, {
            onFix: message => void noteFix(message).catch(reportError),
            onOutcome: (code, outcome) =>
                setOutcomes(all => ({ ...all, [code]: outcome })),
        })
        const follow = () =>
            viewer.follow(followedPilots.get().map(pilot => pilot.shareCode))
        follow()
        const unwatch = followedPilots.watch(follow)
        return () => {
            unwatch()
            viewer.close()
        }
    }, [wanted, serverUrl])

    return pilots.map(pilot => ({
        ...pilot,
        outcome: outcomes[pilot.shareCode] ?? null,
    }))
}

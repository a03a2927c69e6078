import type { Base } from '@vario/services/data/base'
import { noteFix } from './followed'
import { reportError } from '@vario/services/core/faults'
import { serverUrl } from '@vario/services/data/settings/server-address'
import { Viewer, type ViewerListener } from './viewer'

/** Watches every followed pilot, with one viewer for each server. Returns the way to stop. */
export const watchFollowed = (
    base: Base,
    onOutcome: ViewerListener['onOutcome'],
): (() => void) => {
    const { settings } = base
    const viewers = new Map<string, Viewer>()
    const listener: ViewerListener = {
        onOutcome,
        onFix: message => void noteFix(settings, message).catch(reportError),
    }
    const follow = (): void => {
        const codes = new Map<string, string[]>()
        for (const pilot of settings.followedPilots.get()) {
            const url = pilot.serverUrl ?? serverUrl(base)
            if (url)
                codes.set(url, [...(codes.get(url) ?? []), pilot.shareCode])
        }
        for (const [url, viewer] of viewers) {
            if (codes.has(url)) continue
            viewer.close()
            viewers.delete(url)
        }
        for (const [url, its] of codes) {
            const viewer = viewers.get(url) ?? new Viewer(url, listener)
            viewers.set(url, viewer)
            viewer.follow(its)
        }
    }
    follow()
    const stops = [
        settings.followedPilots.watch(follow),
        settings.liveTracking.watch(follow),
    ]
    return () => {
        stops.forEach(stop => stop())
        viewers.forEach(viewer => viewer.close())
    }
}

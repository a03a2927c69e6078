import type { Base } from '@vario/services/data/base'
import { reportError } from '@vario/services/core/faults'
import {
    type Setting,
    type SettingHealth,
    everySetting,
} from '@vario/services/local/settings'

const titlesOf = (settings: Setting<unknown>[]): string =>
    settings.map(({ spec }) => spec.title).join(', ')

/** Reads the settings, and tells the pilot of each that is not as it was left. It never rejects. */
export const loadSettings = async ({
    settings,
    notices,
}: Base): Promise<void> => {
    const all = everySetting(settings).map(([, setting]) => setting)
    const load = async (): Promise<void> =>
        void (await Promise.all(all.map(each => each.load())))

    const tell = (
        health: SettingHealth,
        words: string,
        actionLabel: string,
        act: (found: Setting<unknown>[]) => Promise<unknown>,
    ): void => {
        const id = `settings ${health}`
        const found = all.filter(each => each.health.get() === health)
        if (found.length === 0) return notices.clear(id)
        const which =
            found.length === all.length ? 'all your settings' : titlesOf(found)
        notices.raise(
            { id, level: 'warning', text: `${words}: ${which}`, actionLabel },
            () => {
                notices.clear(id)
                act(found).catch(reportError)
            },
        )
    }
    // The notice returns at each start, until the pilot has seen it and what is left is saved.
    const accept = (found: Setting<unknown>[]): Promise<unknown> =>
        Promise.all(found.map(each => each.set(each.get())))
    const review = (): void => {
        tell(
            'unread',
            'Could not be read, and cannot be changed',
            'Try again',
            () => load().then(review),
        )
        tell('damaged', 'Damaged, so some may be missing', 'OK', accept)
        tell('lost', 'Damaged, and back to the default', 'OK', accept)
    }

    await load()
    review()
    // A restore may mend one of the pilot's. The phone's own are saved anew unasked, which must not hide their notice.
    for (const { health, spec } of all)
        if (
            health.get() === 'unread' ||
            (spec.owner === 'pilot' &&
                ['damaged', 'lost'].includes(health.get()))
        )
            health.watch(review)
}

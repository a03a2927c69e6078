import type { Banner, PreflightItem } from '@vario/types/notices'
import { type Observable, observable } from './observable'

const put = <Item extends { id: string }>(
    list: Observable<readonly Item[]>,
    id: string,
    item: Item | null,
): void => {
    const items = list.get()
    const old = items.find(each => each.id === id) ?? null
    if (JSON.stringify(old) === JSON.stringify(item)) return
    if (!item) list.set(items.filter(each => each !== old))
    else
        list.set(
            old
                ? items.map(each => (each === old ? item : each))
                : [...items, item],
        )
}

/** What the services have to tell the pilot: banners, and the pre-flight line. */
export class Notices {
    readonly banners = observable<readonly Banner[]>([])
    readonly preflight = observable<readonly PreflightItem[]>([])
    private readonly actions = new Map<string, () => void>()

    /** Shows a banner, or updates the one with its id. One that turns into a danger counts as new. Without `onAction`, its button dismisses it. */
    raise(banner: Banner, onAction = (): void => this.clear(banner.id)): void {
        const old = this.banners.get().find(({ id }) => id === banner.id)
        if (banner.level === 'danger' && old?.level !== 'danger')
            this.clear(banner.id)
        this.actions.set(banner.id, onAction)
        put(this.banners, banner.id, banner)
    }

    clear(id: string): void {
        this.actions.delete(id)
        put(this.banners, id, null)
    }

    /** Presses a banner's button. */
    readonly act = (id: string): void => this.actions.get(id)?.()

    /** Puts an item on the pre-flight line, or takes it off with null. */
    setPreflight(id: string, item: Omit<PreflightItem, 'id'> | null): void {
        put(this.preflight, id, item && { id, ...item })
    }
}

import type { Banner, PreflightItem } from '@vario/types/notices'
import { type Reading, defineReading } from './readings'

export const banners = defineReading<readonly Banner[]>('banners', [])
export const preflightItems = defineReading<readonly PreflightItem[]>(
    'preflightItems',
    [],
)

const bannerActions = new Map<string, () => void>()

const put = <Item extends { id: string }>(
    list: Reading<readonly Item[]>,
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

/** Shows a banner, or updates the one with its id. Without `onAction`, its button dismisses it. */
export const raiseBanner = (
    banner: Banner,
    onAction: () => void = () => clearBanner(banner.id),
): void => {
    bannerActions.set(banner.id, onAction)
    put(banners, banner.id, banner)
}

export const clearBanner = (id: string): void => {
    bannerActions.delete(id)
    put(banners, id, null)
}

export const actOnBanner = (id: string): void => bannerActions.get(id)?.()

/** Puts an item on the pre-flight line, or takes it off with null. */
export const setPreflightItem = (
    id: string,
    item: Omit<PreflightItem, 'id'> | null,
): void => put(preflightItems, id, item && { id, ...item })

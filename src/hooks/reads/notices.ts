import { useMemo } from 'react'
import { useReading } from '@vario/hooks/use-reading'
import type { Banner, PreflightItem } from '@vario/types/notices'
import {
    actOnBanner,
    banners,
    preflightItems,
} from '@vario/services/data/cockpit/notices'

const SEVERITY = { danger: 0, warning: 1, info: 2 } as const

/** The banners, the most severe first, and the way to press one's button. */
export const useBanners = (): [readonly Banner[], (id: string) => void] => {
    const raised = useReading(banners)
    return [
        useMemo(
            () =>
                [...raised].sort(
                    (a, b) => SEVERITY[a.level] - SEVERITY[b.level],
                ),
            [raised],
        ),
        actOnBanner,
    ]
}

export const usePreflightItems = (): readonly PreflightItem[] =>
    useReading(preflightItems)

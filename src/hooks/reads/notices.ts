import { runtime } from '@vario/services/data/instance'
import { useMemo } from 'react'
import { useReading } from '@vario/hooks/use-reading'
import type { Banner, PreflightItem } from '@vario/types/notices'

const SEVERITY = { danger: 0, warning: 1, info: 2 } as const

/** The banners, the most severe first, and the way to press one's button. */
export const useBanners = (): [readonly Banner[], (id: string) => void] => {
    const raised = useReading(({ notices }) => notices.banners)
    return [
        useMemo(
            () =>
                [...raised].sort(
                    (a, b) => SEVERITY[a.level] - SEVERITY[b.level],
                ),
            [raised],
        ),
        runtime.notices.act,
    ]
}

export const usePreflightItems = (): readonly PreflightItem[] =>
    useReading(({ notices }) => notices.preflight)

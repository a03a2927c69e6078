import { rankBanners } from '@vario/utils/banner-order'
import { runtime } from '@vario/services/data/instance'
import { useMemo } from 'react'
import { useReading } from '@vario/hooks/use-reading'
import type { Banner, PreflightItem } from '@vario/types/notices'

/** The banners, the most urgent first, and the way to press one's button. */
export const useBanners = (): [readonly Banner[], (id: string) => void] => {
    const raised = useReading(({ notices }) => notices.banners)
    return [useMemo(() => rankBanners(raised), [raised]), runtime.notices.act]
}

export const usePreflightItems = (): readonly PreflightItem[] =>
    useReading(({ notices }) => notices.preflight)

import type { Banner } from '@vario/types/notices'

/** Something to steer clear of ranks as a danger while it is still being approached. */
const rankOf = ({ level, place }: Banner): number =>
    level === 'danger' || (level === 'warning' && place)
        ? 0
        : level === 'warning'
          ? 1
          : 2

/** Dangers, then warnings, then news; among equals the newest first, since the pilot has read the others. `raised` is oldest first. */
export const rankBanners = (raised: readonly Banner[]): Banner[] =>
    [...raised].reverse().sort((a, b) => rankOf(a) - rankOf(b))

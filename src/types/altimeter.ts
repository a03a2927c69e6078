export type AltimeterMode = 'QNH' | 'QNE' | 'QFE'

export interface Qnh {
    qnhHpa: number
    source: 'manual' | 'knownAlt' | 'site' | 'metar'
    metarStation: string | null
    /** ISO date and time. */
    setAt: string
    /** Worked out from a replay's pressure, so it says nothing about today's weather. */
    fromReplay: boolean
}

export interface AltimeterSetting {
    mode: AltimeterMode
    qfeSiteId: string | null
    /** Null until the pilot sets one, and again once it has lapsed. */
    qnh: Qnh | null
}

export interface ShownAltitude {
    altitudeM: number | null
    /** What the number is. It differs from the chosen mode while that mode lacks its QNH or site. */
    label: AltimeterMode | 'GNSS'
    /** QNH altitude minus GNSS altitude, when that is too much to be right. */
    gapM: number | null
}

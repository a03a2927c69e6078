import type { WaypointKind } from '@vario/types/aero'

/** SeeYou's styles. 2 to 5 are airfields and outlanding fields. */
const CUP_STYLES: Partial<Record<number, WaypointKind>> = {
    2: 'landing',
    3: 'landing',
    4: 'landing',
    5: 'landing',
    7: 'peak',
    20: 'launch',
    21: 'landing',
}

const LAUNCH =
    /\b(take[ -]?off|launch|startplatz|d[eé]co(llage)?|decollo|despegue)\b/i
const LANDING =
    /\b(landing|lz|lande(platz|feld|wiese)|atterr(o|issage|aggio)|aterrizaje)\b/i
const FORBIDDEN =
    /\b((no|not|non|ex)\b|kein|closed|forbid|prohibi|interdit|ferm[eé]|verbot|gesperrt|vietat)/i

export const kindOfCupStyle = (style: string): WaypointKind | undefined =>
    CUP_STYLES[Number(style)]

/** WinPilot's flags: an airfield, or a landable field. */
export const kindOfFlags = (flags: string): WaypointKind | undefined =>
    /[AL]/i.test(flags) ? 'landing' : undefined

/** From the name of a GPS symbol, a KML style or a spreadsheet's type. */
export const kindOfSymbol = (symbol: string): WaypointKind | undefined => {
    const words = symbol.replace(/_/g, ' ')
    if (/\b(airport|airfield|glider area|soft field)\b/i.test(words))
        return 'landing'
    return /\b(summit|peak|mountain top)\b/i.test(words)
        ? 'peak'
        : kindOfName(words)
}

/** Competitions' files have no other way to tell than "Bordano landing". */
export const kindOfName = (name: string): WaypointKind | undefined => {
    if (FORBIDDEN.test(name)) return undefined
    if (LAUNCH.test(name)) return 'launch'
    return LANDING.test(name) ? 'landing' : undefined
}

/** Many American places are, such as Moss Landing. */
export const isNamedLikeTown = (name: string): boolean =>
    /[A-Za-z] Landing$/.test(name) &&
    !/\b(main|top|official|emergency) landing/i.test(name)

import { useTheme } from 'react-native-paper'

export interface MapColors {
    isDark: boolean
    /** Where nothing is drawn; also the outline that lifts symbols and labels off the map. */
    ground: string
    grid: string
    ink: string
    pilot: string
    track: string
    site: string
    /** Towns, peaks and waypoints, with their names. */
    place: string
    target: string
    route: string
    /** Brighter than the palette's text colours, which small marks do not tell apart. */
    verdicts: Record<'lift' | 'caution' | 'danger', string>
}

const LIGHT: MapColors = {
    isDark: false,
    ground: '#f1f3ee',
    grid: '#dde1d9',
    ink: '#14181c',
    pilot: '#00466d',
    track: '#005d8f',
    site: '#1d6b34',
    place: '#3f4850',
    target: '#a3008f',
    route: '#14181c',
    verdicts: { lift: '#008a22', caution: '#f08c00', danger: '#d0101c' },
}

const DARK: MapColors = {
    isDark: true,
    ground: '#16191c',
    grid: '#262b30',
    ink: '#ffffff',
    pilot: '#ffd600',
    track: '#7ac6ff',
    site: '#6fdc8c',
    place: '#cec9bd',
    target: '#ff8ae6',
    route: '#ffffff',
    verdicts: { lift: '#5fe56c', caution: '#ffb333', danger: '#ff5f57' },
}

export const useMapColors = (): MapColors => (useTheme().dark ? DARK : LIGHT)

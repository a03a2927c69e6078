/** Chart colours, as [light theme, dark theme]. */
const INKS = {
    blue: ['#1546b0', '#7fb2ff'],
    red: ['#c01420', '#ff8078'],
    green: ['#1d6b34', '#6fdc8c'],
    purple: ['#7b2d90', '#d9a0f0'],
    grey: ['#4d565e', '#b4bcc4'],
}

interface ClassStyle {
    title: string
    ink: keyof typeof INKS
    dash?: [number, number]
    /** Tinted all over, not only along its edge. */
    tint?: keyof typeof INKS
}

const controlled = (letter: string): [string, ClassStyle] => [
    letter,
    { title: `Class ${letter}`, ink: 'blue' },
]

/** In the order that they are listed. */
const STYLES = new Map<string, ClassStyle>([
    ['P', { title: 'Prohibited', ink: 'red', tint: 'red' }],
    ['GP', { title: 'Gliders prohibited', ink: 'red', tint: 'red' }],
    ['R', { title: 'Restricted', ink: 'red' }],
    ['Q', { title: 'Danger', ink: 'red', dash: [8, 4] }],
    ['CTR', { title: 'Control zone', ink: 'blue', dash: [10, 4], tint: 'red' }],
    ['A', { title: 'Class A', ink: 'purple' }],
    controlled('B'),
    controlled('C'),
    controlled('D'),
    ['E', { title: 'Class E', ink: 'green' }],
    ['F', { title: 'Class F', ink: 'green', dash: [8, 4] }],
    ['G', { title: 'Class G', ink: 'grey' }],
    ['ATZ', { title: 'Aerodrome traffic zone', ink: 'purple', dash: [2, 4] }],
    [
        'MATZ',
        {
            title: 'Military aerodrome traffic zone',
            ink: 'purple',
            dash: [2, 4],
        },
    ],
    [
        'TMZ',
        { title: 'Transponder mandatory zone', ink: 'purple', dash: [10, 4] },
    ],
    ['RMZ', { title: 'Radio mandatory zone', ink: 'blue', dash: [2, 4] }],
    ['W', { title: 'Wave window or gliding area', ink: 'green', dash: [2, 4] }],
    ['GSEC', { title: 'Gliding sector', ink: 'green', dash: [2, 4] }],
    ['ASRA', { title: 'Air sports area', ink: 'grey', dash: [2, 4] }],
    ['UNC', { title: 'Unclassified', ink: 'grey' }],
])
const ORDER = [...STYLES.keys()]

export interface AirspaceStyle {
    /** `#rrggbb`. */
    color: string
    dash?: [number, number]
    fill?: string
}

/** How a class is drawn, after ICAO charts. */
export const airspaceStyle = (
    airspaceClass: string,
    isDark: boolean,
): AirspaceStyle => {
    const { ink, dash, tint }: Omit<ClassStyle, 'title'> = STYLES.get(
        airspaceClass,
    ) ?? { ink: 'grey' }
    const shade = isDark ? 1 : 0
    return {
        color: INKS[ink][shade],
        dash,
        fill: tint && `${INKS[tint][shade]}38`,
    }
}

/** The strictest first, and classes that are not known here last. */
export const classRank = (airspaceClass: string): number =>
    STYLES.has(airspaceClass) ? ORDER.indexOf(airspaceClass) : ORDER.length

export const classTitle = (airspaceClass: string): string =>
    STYLES.get(airspaceClass)?.title ?? airspaceClass

/** What a banner's first line has room for, beside a distance and a side. */
export const LABEL_LETTERS = 10

/** "Prohibited", "Class D", "CTR". */
export const classLabel = (airspaceClass: string): string => {
    const title = classTitle(airspaceClass)
    if (title.length <= LABEL_LETTERS) return title
    return airspaceClass === 'UNC' ? 'Airspace' : airspaceClass
}

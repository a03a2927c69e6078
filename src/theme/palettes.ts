export interface Palette {
    dark: boolean
    /** Behind everything. */
    ground: string
    /** Cards, instruments and dialogs. */
    panel: string
    /** Dividers, outlines and grid lines; not for text. */
    rule: string
    ink: string
    inkSoft: string
    accent: string
    second: string
    /** The icons of rows and empty states. */
    emblem: string
    lift: string
    sink: string
    danger: string
    caution: string
    /** Text on a surface filled with any of the text colours. */
    onFill: string
}

/** The colours that text may have. */
export type Tone = Exclude<keyof Palette, 'dark' | 'ground' | 'panel' | 'rule'>

export const darkPalette: Palette = {
    dark: true,
    ground: '#1a1a1a',
    panel: '#2b2b2b',
    rule: '#4d4d4d',
    ink: '#ffffff',
    inkSoft: '#cec9bd',
    accent: '#ffd600',
    second: '#7ac6ff',
    emblem: '#7ac6ff',
    lift: '#5fe56c',
    sink: '#7ac6ff',
    danger: '#ffb4ab',
    caution: '#ffc266',
    onFill: '#141414',
}

export const lightPalette: Palette = {
    dark: false,
    ground: '#ffffff',
    panel: '#eef3f6',
    rule: '#c3ced6',
    ink: '#101418',
    inkSoft: '#3f4850',
    accent: '#004f7c',
    second: '#5c4d00',
    emblem: '#004f7c',
    lift: '#0b5c1e',
    sink: '#004f7c',
    danger: '#9c0010',
    caution: '#753f00',
    onFill: '#ffffff',
}

/** Backup mode: unlit pixels save an OLED screen's battery. */
export const blackPalette: Palette = {
    ...darkPalette,
    ground: '#000000',
    panel: '#000000',
}

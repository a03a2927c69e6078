/** One for each of the flights that are shown together. All are middle tones, which stand out on land and in both themes. */
export const PILOT_COLORS = [
    '#f57c14',
    '#2f8cff',
    '#e83fb8',
    '#12b5a0',
    '#c9a800',
] as const

export const MOST_TOGETHER = PILOT_COLORS.length

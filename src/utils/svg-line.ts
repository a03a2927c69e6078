/** An SVG path through x and y given by turns, to a tenth of a point. */
export const lineThrough = (points: readonly number[]): string =>
    `M${points.map(value => Math.round(value * 10) / 10).join(' ')}`

/** A whole ellipse as an SVG path. */
export const ringAt = (x: number, y: number, rx: number, ry = rx): string =>
    `M${x - rx} ${y}a${rx} ${ry} 0 1 0 ${2 * rx} 0a${rx} ${ry} 0 1 0 ${-2 * rx} 0`

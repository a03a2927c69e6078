/** Rows of pixels from the top: three bytes each, or one that points into `palette`. */
export interface Picture {
    width: number
    height: number
    pixels: Uint8Array
    /** Red, green and blue of each entry, and then apart, its opacity. */
    palette?: { colors: Uint8Array; opacities: Uint8Array }
}

/** The extra fields of each page, as keys of the table of fields. A place with any other key stays empty. */
export interface FieldChoice {
    /** Five. The first is always shown, and the row of the others where there is room. */
    first: string[]
    /** Four. The last two stand beside the target, and are the wider ones. */
    map: string[]
    /** The first page's first extra stands beside the altitude, as large as it. */
    hasLargeField: boolean
}

export interface MapChoice {
    trackUp: boolean
    /** Metres across the map page's shorter side. */
    spanM: number
}

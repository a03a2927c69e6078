/** The extra fields of each page, as keys of the table of fields. A place with an unknown key stays empty. */
export interface FieldChoice {
    /** The first of these is always shown, and the others as far as there is room. */
    first: string[]
    /** The last of these is the wide one. */
    map: string[]
    /** The first page's first extra stands beside the altitude, as large as it. */
    hasLargeField: boolean
}

export interface CockpitChoices {
    fields: FieldChoice
    trackUp: boolean
    /** Metres across the map page's shorter side. */
    spanM: number
}

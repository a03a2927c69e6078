/** What a restore did, as short phrases: "12 flights", "sites (5)", "units". */
export interface RestoreReport {
    added: string[]
    /** Notes and marks that joined a flight that was here. */
    merged: string[]
    /** Damaged here, and replaced by the backup's copy. */
    repaired: string[]
    /** Here already. */
    skipped: string[]
    /** Different in the backup; this phone's stays. */
    kept: string[]
    /** Not reached, since the pilot stopped it. */
    left: string[]
    /** Each with its cause. */
    failed: string[]
}

/** What the filter has learned about a phone, to start from next time. */
export interface PhoneTraits {
    /** How late its barometer is, with any smoothing that the phone applies. */
    baroDelayS: number
}

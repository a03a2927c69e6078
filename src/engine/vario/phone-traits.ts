/** What the filter has learned about a phone, to start from next time. */
export interface PhoneTraits {
    baroDelayS: number
    /** The time constant with which it smooths pressure, on top of the delay. */
    baroSmoothingS: number
    /** The share of the bank angle that its attitude estimate loses in a long turn. */
    turnError: number
}

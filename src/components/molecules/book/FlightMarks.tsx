import type { Flight } from '@vario/types/book'
import React from 'react'
import Tag from '@vario/components/atoms/Tag'

interface FlightMarksProps {
    flight: Flight
}

/** Says why a flight is outside the totals. */
const FlightMarks: React.FC<FlightMarksProps> = ({ flight }) => (
    <>
        {flight.state === 'recording' && (
            <Tag label="Recording" tone="danger" />
        )}
        {flight.state === 'corrupt' && <Tag label="Corrupt" tone="danger" />}
        {flight.origin === 'replay' && <Tag label="Replay" tone="caution" />}
        {flight.isRide && flight.state !== 'recording' && <Tag label="Ride" />}
    </>
)

export default FlightMarks

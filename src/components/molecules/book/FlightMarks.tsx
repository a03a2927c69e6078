import type { Flight } from '@vario/types/book'
import React from 'react'
import Tag from '@vario/components/atoms/Tag'
import { marksOf } from '@vario/utils/flight-text'

interface FlightMarksProps {
    flight: Flight
}

const FlightMarks: React.FC<FlightMarksProps> = ({ flight }) =>
    marksOf(flight).map((mark, i) => <Tag key={i} {...mark} />)

export default FlightMarks

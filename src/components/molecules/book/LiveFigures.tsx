import React from 'react'
import { durationText } from '@vario/utils/time-text'
import { useLoggedMinutes } from '@vario/hooks/book-queries/use-flights'

/** Stands for the figures of the flight that is being logged, which the book has only when it ends. */
const LiveFigures: React.FC = () => {
    const minutes = useLoggedMinutes()
    return minutes === null ? 'Logging' : `${durationText(60 * minutes)} so far`
}

export default LiveFigures

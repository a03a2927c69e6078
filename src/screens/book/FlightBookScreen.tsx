// PLACEHOLDER
import type React from 'react'

const FlightBookScreen: React.FC = () => null

export default FlightBookScreen

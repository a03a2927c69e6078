// PLACEHOLDER
import type React from 'react'

const FlightScreen: React.FC = () => null

export default FlightScreen

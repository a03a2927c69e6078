// PLACEHOLDER
import type React from 'react'

const FlightDetailScreen: React.FC = () => null

export default FlightDetailScreen

// PLACEHOLDER
import type React from 'react'

const FlightMap: React.FC = () => null

export default FlightMap

// PLACEHOLDER
import type React from 'react'

const WaypointField: React.FC = () => null

export default WaypointField

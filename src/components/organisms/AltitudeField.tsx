// PLACEHOLDER
import type React from 'react'

const AltitudeField: React.FC = () => null

export default AltitudeField

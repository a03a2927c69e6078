// PLACEHOLDER
import type React from 'react'

const AirspaceScreen: React.FC = () => null

export default AirspaceScreen

// PLACEHOLDER
import type React from 'react'

const PilotScreen: React.FC = () => null

export default PilotScreen

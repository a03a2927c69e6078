// PLACEHOLDER
import type React from 'react'

const AltimeterScreen: React.FC = () => null

export default AltimeterScreen

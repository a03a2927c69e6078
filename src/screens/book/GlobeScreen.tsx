// PLACEHOLDER
import type React from 'react'

const GlobeScreen: React.FC = () => null

export default GlobeScreen

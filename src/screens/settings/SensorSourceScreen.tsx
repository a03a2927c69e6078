// PLACEHOLDER
import type React from 'react'

const SensorSourceScreen: React.FC = () => null

export default SensorSourceScreen

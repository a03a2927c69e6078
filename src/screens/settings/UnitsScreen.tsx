// PLACEHOLDER
import type React from 'react'

const UnitsScreen: React.FC = () => null

export default UnitsScreen

// PLACEHOLDER
import type React from 'react'

const RoutesScreen: React.FC = () => null

export default RoutesScreen

// PLACEHOLDER
import type React from 'react'

const TerrainScreen: React.FC = () => null

export default TerrainScreen

// PLACEHOLDER
import type React from 'react'

const TerrainDataScreen: React.FC = () => null

export default TerrainDataScreen

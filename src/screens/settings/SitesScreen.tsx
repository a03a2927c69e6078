// PLACEHOLDER
import type React from 'react'

const SitesScreen: React.FC = () => null

export default SitesScreen

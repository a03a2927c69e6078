// PLACEHOLDER
import type React from 'react'

const SiteFormScreen: React.FC = () => null

export default SiteFormScreen

// PLACEHOLDER
import type React from 'react'

const MetarLookup: React.FC = () => null

export default MetarLookup

// PLACEHOLDER
import type React from 'react'

const DistanceField: React.FC = () => null

export default DistanceField

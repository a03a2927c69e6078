// PLACEHOLDER
import type React from 'react'

const ReplayScreen: React.FC = () => null

export default ReplayScreen

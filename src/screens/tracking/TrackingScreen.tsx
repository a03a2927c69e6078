// PLACEHOLDER
import type React from 'react'

const TrackingScreen: React.FC = () => null

export default TrackingScreen

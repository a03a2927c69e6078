// PLACEHOLDER
import type React from 'react'

const LiveTrackingScreen: React.FC = () => null

export default LiveTrackingScreen

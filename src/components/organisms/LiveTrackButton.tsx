// PLACEHOLDER
import type React from 'react'

const LiveTrackButton: React.FC = () => null

export default LiveTrackButton

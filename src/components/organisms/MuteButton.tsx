// PLACEHOLDER
import type React from 'react'

const MuteButton: React.FC = () => null

export default MuteButton

// PLACEHOLDER
import type React from 'react'

const SoundScreen: React.FC = () => null

export default SoundScreen

// PLACEHOLDER
import type React from 'react'

const WingScreen: React.FC = () => null

export default WingScreen

// PLACEHOLDER
import type React from 'react'

const BackupScreen: React.FC = () => null

export default BackupScreen

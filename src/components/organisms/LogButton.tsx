// PLACEHOLDER
import type React from 'react'

const LogButton: React.FC = () => null

export default LogButton

// PLACEHOLDER
import type React from 'react'

const RouteEditorScreen: React.FC = () => null

export default RouteEditorScreen

// PLACEHOLDER
import type React from 'react'

const DataImportScreen: React.FC = () => null

export default DataImportScreen

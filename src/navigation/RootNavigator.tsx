import type { RootRoutes } from '@vario/types/navigation'
import { stackOf } from './stack-of'

/** A drag from the edge moves its map, and must not close it. */
const DRAGGED = { gestureEnabled: false }
const IN_FLIGHT = { ...DRAGGED, headerShown: false, animation: 'none' } as const

const RootNavigator = stackOf<RootRoutes>({
    Tabs: ['Vario Flight', () => require('./MainTabs'), { headerShown: false }],
    Map: ['Map', () => require('@vario/screens/fly/MapScreen'), IN_FLIGHT],
    Terrain: [
        'Terrain',
        () => require('@vario/screens/fly/TerrainScreen'),
        { animation: 'none' },
    ],
    Backup: [
        'Backup mode',
        () => require('@vario/screens/fly/BackupScreen'),
        IN_FLIGHT,
    ],
    Replay: ['Replay', () => require('@vario/screens/fly/ReplayScreen')],
    Globe: ['Globe', () => require('@vario/screens/book/GlobeScreen'), DRAGGED],
    ChooseFlights: [
        'Fly again together',
        () => require('@vario/screens/book/ChooseFlightsScreen'),
    ],
    Together: [
        'Together',
        () => require('@vario/screens/book/TogetherScreen'),
        DRAGGED,
    ],
    Fields: ['Fields', () => require('@vario/screens/settings/FieldsScreen')],
    Altimeter: [
        'Altimeter',
        () => require('@vario/screens/settings/AltimeterScreen'),
    ],
    Sites: ['Sites', () => require('@vario/screens/settings/SitesScreen')],
    SiteForm: ['Site', () => require('@vario/screens/settings/SiteFormScreen')],
    DataImport: [
        'Data import',
        () => require('@vario/screens/settings/DataImportScreen'),
    ],
    TerrainData: [
        'Terrain data',
        () => require('@vario/screens/settings/TerrainDataScreen'),
    ],
    Planner: [
        'Plan a triangle',
        () => require('@vario/screens/settings/RouteEditorScreen'),
        DRAGGED,
    ],
    PhoneBackup: [
        'Back up and restore',
        () => require('@vario/screens/settings/PhoneBackupScreen'),
    ],
})

export default RootNavigator

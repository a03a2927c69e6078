import type { SettingsRoutes } from '@vario/types/navigation'
import { stackOf } from './stack-of'

const SettingsNavigator = stackOf<SettingsRoutes>({
    Settings: [
        'Settings',
        () => require('@vario/screens/settings/SettingsMenuScreen'),
    ],
    Checklist: [
        'Get ready to fly',
        () => require('@vario/screens/settings/ChecklistScreen'),
    ],
    Sound: ['Sound', () => require('@vario/screens/settings/SoundScreen')],
    SensorSource: [
        'Sensor source',
        () => require('@vario/screens/settings/SensorSourceScreen'),
    ],
    Wing: ['Wing', () => require('@vario/screens/settings/WingScreen')],
    Pilot: ['Pilot', () => require('@vario/screens/settings/PilotScreen')],
    Units: ['Units', () => require('@vario/screens/settings/UnitsScreen')],
    Airspace: [
        'Airspace',
        () => require('@vario/screens/settings/AirspaceScreen'),
    ],
    Routes: [
        'Waypoints and routes',
        () => require('@vario/screens/settings/RoutesScreen'),
    ],
    RouteEditor: [
        'Route',
        () => require('@vario/screens/settings/RouteEditorScreen'),
    ],
    LiveTracking: [
        'Live tracking',
        () => require('@vario/screens/settings/LiveTrackingScreen'),
    ],
    About: ['About', () => require('@vario/screens/settings/AboutScreen')],
})

export default SettingsNavigator

import type { LinkingOptions } from '@react-navigation/native'
import { Platform } from 'react-native'
import type { RootRoutes } from '@vario/types/navigation'

/** Addresses for the browser, so that reload and Back work. The phone app takes no links. */
export const linking: LinkingOptions<RootRoutes> = {
    enabled: Platform.OS === 'web',
    prefixes: [],
    config: {
        initialRouteName: 'Tabs',
        screens: {
            Tabs: {
                screens: {
                    Fly: '',
                    BookTab: {
                        initialRouteName: 'FlightBook',
                        screens: {
                            FlightBook: 'book',
                            FlightDetail: 'book/:flightId',
                        },
                    },
                    Tracking: 'tracking',
                    SettingsTab: {
                        initialRouteName: 'Settings',
                        screens: {
                            Settings: 'settings',
                            Checklist: 'settings/checklist',
                            Sound: 'settings/sound',
                            SensorSource: 'settings/sensor-source',
                            Wing: 'settings/wing',
                            Pilot: 'settings/pilot',
                            Units: 'settings/units',
                            Airspace: 'settings/airspace',
                            Routes: 'settings/routes',
                            RouteEditor: 'settings/route',
                            LiveTracking: 'settings/live-tracking',
                            About: 'settings/about',
                        },
                    },
                },
            },
            Map: 'fly/map',
            Terrain: 'fly/terrain',
            Backup: 'fly/backup',
            Replay: 'fly/replay',
            Globe: 'globe/:flightId',
            ChooseFlights: 'together',
            Together: 'together/:flightIds',
            Fields: 'setup/fields',
            Altimeter: 'setup/altimeter',
            Sites: 'setup/sites',
            SiteForm: {
                path: 'setup/site',
                parse: { lat: Number, lon: Number, elevM: Number },
            },
            DataImport: 'setup/import',
            TerrainData: 'setup/terrain',
            PhoneBackup: 'setup/backup',
            Planner: 'setup/plan',
        },
    },
}

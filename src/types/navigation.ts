import type { NavigatorScreenParams } from '@react-navigation/native'
import type { Site } from './geo'

export type SiteDraft = Partial<Pick<Site, 'kind' | 'lat' | 'lon' | 'elevM'>>

export type BookRoutes = {
    FlightBook: undefined
    FlightDetail: { flightId: string }
}

export type SettingsRoutes = {
    Settings: undefined
    Checklist: undefined
    Sound: undefined
    SensorSource: undefined
    Wing: undefined
    Pilot: undefined
    Units: undefined
    Airspace: undefined
    Routes: undefined
    RouteEditor: { routeId?: string } | undefined
    LiveTracking: undefined
    About: undefined
}

export type TabRoutes = {
    Fly: undefined
    BookTab: NavigatorScreenParams<BookRoutes>
    Tracking: undefined
    SettingsTab: NavigatorScreenParams<SettingsRoutes>
}

/** These open over the tabs, so any screen can lead to them. */
export type RootRoutes = {
    Tabs: NavigatorScreenParams<TabRoutes>
    Map: undefined
    Fields: undefined
    Terrain: undefined
    Backup: undefined
    Replay: undefined
    Globe: { flightId: string }
    ChooseFlights: { flightId?: string } | undefined
    /** Joined by commas. */
    Together: { flightIds: string }
    Altimeter: undefined
    Sites: undefined
    /** A site to edit, or what is known of a new one. */
    SiteForm: ({ siteId?: string } & SiteDraft) | undefined
    DataImport: undefined
    TerrainData: undefined
    PhoneBackup: undefined
    Planner: { routeId?: string } | undefined
}

/** A screen can open those of its own stack, the tabs, and the root's. */
export type AllRoutes = RootRoutes & TabRoutes & BookRoutes & SettingsRoutes

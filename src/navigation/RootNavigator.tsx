import MainTabs from './MainTabs'
import React from 'react'
import type { RootRoutes } from '@vario/types/navigation'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { stackOptions } from './stack-options'

/* eslint-disable @typescript-eslint/no-require-imports -- A screen's code is run when it is first opened, not at start-up. */

const Stack = createNativeStackNavigator<RootRoutes>()

const RootNavigator: React.FC = () => (
    <Stack.Navigator screenOptions={stackOptions}>
        <Stack.Screen
            name="Tabs"
            component={MainTabs}
            options={{ headerShown: false }}
        />
        <Stack.Screen
            name="Map"
            getComponent={() => require('@vario/screens/fly/MapScreen').default}
            options={{
                title: 'Map',
                headerShown: false,
                gestureEnabled: false,
                animation: 'none',
            }}
        />
        <Stack.Screen
            name="Terrain"
            getComponent={() =>
                require('@vario/screens/fly/TerrainScreen').default
            }
            options={{ title: 'Terrain', animation: 'none' }}
        />
        <Stack.Screen
            name="Backup"
            getComponent={() =>
                require('@vario/screens/fly/BackupScreen').default
            }
            options={{
                title: 'Backup mode',
                headerShown: false,
                gestureEnabled: false,
                animation: 'none',
            }}
        />
        <Stack.Screen
            name="Replay"
            getComponent={() =>
                require('@vario/screens/fly/ReplayScreen').default
            }
            options={{ title: 'Replay' }}
        />
        <Stack.Screen
            name="Globe"
            getComponent={() =>
                require('@vario/screens/book/GlobeScreen').default
            }
            options={{ title: 'Globe', gestureEnabled: false }}
        />
        <Stack.Screen
            name="ChooseFlights"
            getComponent={() =>
                require('@vario/screens/book/ChooseFlightsScreen').default
            }
            options={{ title: 'Fly again together' }}
        />
        <Stack.Screen
            name="Together"
            getComponent={() =>
                require('@vario/screens/book/TogetherScreen').default
            }
            options={{ title: 'Together', gestureEnabled: false }}
        />
        <Stack.Screen
            name="Fields"
            getComponent={() =>
                require('@vario/screens/settings/FieldsScreen').default
            }
            options={{ title: 'Fields' }}
        />
        <Stack.Screen
            name="Altimeter"
            getComponent={() =>
                require('@vario/screens/settings/AltimeterScreen').default
            }
            options={{ title: 'Altimeter' }}
        />
        <Stack.Screen
            name="Sites"
            getComponent={() =>
                require('@vario/screens/settings/SitesScreen').default
            }
            options={{ title: 'Sites' }}
        />
        <Stack.Screen
            name="SiteForm"
            getComponent={() =>
                require('@vario/screens/settings/SiteFormScreen').default
            }
            options={{ title: 'Site' }}
        />
        <Stack.Screen
            name="DataImport"
            getComponent={() =>
                require('@vario/screens/settings/DataImportScreen').default
            }
            options={{ title: 'Data import' }}
        />
        <Stack.Screen
            name="TerrainData"
            getComponent={() =>
                require('@vario/screens/settings/TerrainDataScreen').default
            }
            options={{ title: 'Terrain data' }}
        />
        <Stack.Screen
            name="Planner"
            getComponent={() =>
                require('@vario/screens/settings/RouteEditorScreen').default
            }
            options={{ title: 'Plan a triangle', gestureEnabled: false }}
        />
        <Stack.Screen
            name="PhoneBackup"
            getComponent={() =>
                require('@vario/screens/settings/PhoneBackupScreen').default
            }
            options={{ title: 'Back up and restore' }}
        />
    </Stack.Navigator>
)

export default RootNavigator

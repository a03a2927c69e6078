import AltimeterScreen from '@vario/screens/settings/AltimeterScreen'
import BackupScreen from '@vario/screens/fly/BackupScreen'
import DataImportScreen from '@vario/screens/settings/DataImportScreen'
import GlobeScreen from '@vario/screens/book/GlobeScreen'
import MainTabs from './MainTabs'
import React from 'react'
import ReplayScreen from '@vario/screens/fly/ReplayScreen'
import type { RootRoutes } from '@vario/types/navigation'
import SiteFormScreen from '@vario/screens/settings/SiteFormScreen'
import SitesScreen from '@vario/screens/settings/SitesScreen'
import TerrainDataScreen from '@vario/screens/settings/TerrainDataScreen'
import TerrainScreen from '@vario/screens/fly/TerrainScreen'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { stackOptions } from './stack-options'

const Stack = createNativeStackNavigator<RootRoutes>()

const RootNavigator: React.FC = () => (
    <Stack.Navigator screenOptions={stackOptions}>
        <Stack.Screen
            name="Tabs"
            component={MainTabs}
            options={{ headerShown: false }}
        />
        <Stack.Screen
            name="Terrain"
            component={TerrainScreen}
            options={{ title: 'Terrain', animation: 'none' }}
        />
        <Stack.Screen
            name="Backup"
            component={BackupScreen}
            options={{
                title: 'Backup mode',
                headerShown: false,
                gestureEnabled: false,
                animation: 'none',
            }}
        />
        <Stack.Screen
            name="Replay"
            component={ReplayScreen}
            options={{ title: 'Replay' }}
        />
        <Stack.Screen
            name="Globe"
            component={GlobeScreen}
            options={{ title: 'Globe', gestureEnabled: false }}
        />
        <Stack.Screen
            name="Altimeter"
            component={AltimeterScreen}
            options={{ title: 'Altimeter' }}
        />
        <Stack.Screen
            name="Sites"
            component={SitesScreen}
            options={{ title: 'Sites' }}
        />
        <Stack.Screen
            name="SiteForm"
            component={SiteFormScreen}
            options={{ title: 'Site' }}
        />
        <Stack.Screen
            name="DataImport"
            component={DataImportScreen}
            options={{ title: 'Data import' }}
        />
        <Stack.Screen
            name="TerrainData"
            component={TerrainDataScreen}
            options={{ title: 'Terrain data' }}
        />
    </Stack.Navigator>
)

export default RootNavigator

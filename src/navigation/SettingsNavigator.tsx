import AboutScreen from '@vario/screens/settings/AboutScreen'
import AirspaceScreen from '@vario/screens/settings/AirspaceScreen'
import LiveTrackingScreen from '@vario/screens/settings/LiveTrackingScreen'
import PilotScreen from '@vario/screens/settings/PilotScreen'
import React from 'react'
import RouteEditorScreen from '@vario/screens/settings/RouteEditorScreen'
import RoutesScreen from '@vario/screens/settings/RoutesScreen'
import SensorSourceScreen from '@vario/screens/settings/SensorSourceScreen'
import type { SettingsRoutes } from '@vario/types/navigation'
import SettingsScreen from '@vario/screens/settings/SettingsScreen'
import SoundScreen from '@vario/screens/settings/SoundScreen'
import UnitsScreen from '@vario/screens/settings/UnitsScreen'
import WingScreen from '@vario/screens/settings/WingScreen'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { stackOptions } from './stack-options'

const Stack = createNativeStackNavigator<SettingsRoutes>()

const SettingsNavigator: React.FC = () => (
    <Stack.Navigator screenOptions={stackOptions}>
        <Stack.Screen
            name="Settings"
            component={SettingsScreen}
            options={{ title: 'Settings' }}
        />
        <Stack.Screen
            name="Sound"
            component={SoundScreen}
            options={{ title: 'Sound' }}
        />
        <Stack.Screen
            name="SensorSource"
            component={SensorSourceScreen}
            options={{ title: 'Sensor source' }}
        />
        <Stack.Screen
            name="Wing"
            component={WingScreen}
            options={{ title: 'Wing' }}
        />
        <Stack.Screen
            name="Pilot"
            component={PilotScreen}
            options={{ title: 'Pilot' }}
        />
        <Stack.Screen
            name="Units"
            component={UnitsScreen}
            options={{ title: 'Units' }}
        />
        <Stack.Screen
            name="Airspace"
            component={AirspaceScreen}
            options={{ title: 'Airspace' }}
        />
        <Stack.Screen
            name="Routes"
            component={RoutesScreen}
            options={{ title: 'Waypoints and routes' }}
        />
        <Stack.Screen
            name="RouteEditor"
            component={RouteEditorScreen}
            options={{ title: 'Route' }}
        />
        <Stack.Screen
            name="LiveTracking"
            component={LiveTrackingScreen}
            options={{ title: 'Live tracking' }}
        />
        <Stack.Screen
            name="About"
            component={AboutScreen}
            options={{ title: 'About' }}
        />
    </Stack.Navigator>
)

export default SettingsNavigator

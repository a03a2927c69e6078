import React from 'react'
import SettingsMenuScreen from '@vario/screens/settings/SettingsMenuScreen'
import type { SettingsRoutes } from '@vario/types/navigation'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { stackOptions } from './stack-options'

/* eslint-disable @typescript-eslint/no-require-imports -- A screen's code is run when it is first opened, not at start-up. */

const Stack = createNativeStackNavigator<SettingsRoutes>()

const SettingsNavigator: React.FC = () => (
    <Stack.Navigator screenOptions={stackOptions}>
        <Stack.Screen
            name="Settings"
            component={SettingsMenuScreen}
            options={{ title: 'Settings' }}
        />
        <Stack.Screen
            name="Checklist"
            getComponent={() =>
                require('@vario/screens/settings/ChecklistScreen').default
            }
            options={{ title: 'Get ready to fly' }}
        />
        <Stack.Screen
            name="Sound"
            getComponent={() =>
                require('@vario/screens/settings/SoundScreen').default
            }
            options={{ title: 'Sound' }}
        />
        <Stack.Screen
            name="SensorSource"
            getComponent={() =>
                require('@vario/screens/settings/SensorSourceScreen').default
            }
            options={{ title: 'Sensor source' }}
        />
        <Stack.Screen
            name="Wing"
            getComponent={() =>
                require('@vario/screens/settings/WingScreen').default
            }
            options={{ title: 'Wing' }}
        />
        <Stack.Screen
            name="Pilot"
            getComponent={() =>
                require('@vario/screens/settings/PilotScreen').default
            }
            options={{ title: 'Pilot' }}
        />
        <Stack.Screen
            name="Units"
            getComponent={() =>
                require('@vario/screens/settings/UnitsScreen').default
            }
            options={{ title: 'Units' }}
        />
        <Stack.Screen
            name="Airspace"
            getComponent={() =>
                require('@vario/screens/settings/AirspaceScreen').default
            }
            options={{ title: 'Airspace' }}
        />
        <Stack.Screen
            name="Routes"
            getComponent={() =>
                require('@vario/screens/settings/RoutesScreen').default
            }
            options={{ title: 'Waypoints and routes' }}
        />
        <Stack.Screen
            name="RouteEditor"
            getComponent={() =>
                require('@vario/screens/settings/RouteEditorScreen').default
            }
            options={{ title: 'Route' }}
        />
        <Stack.Screen
            name="LiveTracking"
            getComponent={() =>
                require('@vario/screens/settings/LiveTrackingScreen').default
            }
            options={{ title: 'Live tracking' }}
        />
        <Stack.Screen
            name="About"
            getComponent={() =>
                require('@vario/screens/settings/AboutScreen').default
            }
            options={{ title: 'About' }}
        />
    </Stack.Navigator>
)

export default SettingsNavigator

import DoubleTapShield from '@vario/components/atoms/DoubleTapShield'
import FlightScreen from '@vario/screens/fly/FlightScreen'
import Glyph from '@vario/components/atoms/Glyph'
import React from 'react'
import StackHeader from './StackHeader'
import type { TabRoutes } from '@vario/types/navigation'
import { useWindowDimensions } from 'react-native'
import {
    type BottomTabNavigationOptions,
    createBottomTabNavigator,
} from '@react-navigation/bottom-tabs'
import {
    SafeAreaInsetsContext,
    useSafeAreaInsets,
} from 'react-native-safe-area-context'
import { touch, typeWeight, usePalette } from '@vario/theme'

const Tabs = createBottomTabNavigator<TabRoutes>()

const RAIL_WIDTH = 68

const tab = (title: string, icon: string): BottomTabNavigationOptions => ({
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
        <Glyph name={icon} tone={focused ? 'accent' : 'inkSoft'} />
    ),
})

const MainTabs: React.FC = () => {
    const palette = usePalette()
    const insets = useSafeAreaInsets()
    const { width, height } = useWindowDimensions()
    // Sideways, height is scarce, so the tabs stand in a rail.
    const rail = width > height
    // The bar covers one edge's inset, so the screens beside it must not pad for it again.
    const screenInsets = { ...insets, [rail ? 'left' : 'bottom']: 0 }

    return (
        <>
            <Tabs.Navigator
                screenLayout={({ children }) => (
                    <SafeAreaInsetsContext.Provider value={screenInsets}>
                        {children}
                    </SafeAreaInsetsContext.Provider>
                )}
                screenOptions={{
                    headerShown: false,
                    tabBarPosition: rail ? 'left' : 'bottom',
                    tabBarVariant: rail ? 'material' : 'uikit',
                    tabBarLabelPosition: 'below-icon',
                    tabBarShowLabel: !rail,
                    tabBarAllowFontScaling: false,
                    tabBarActiveBackgroundColor: rail
                        ? palette.panel
                        : undefined,
                    tabBarInactiveTintColor: palette.inkSoft,
                    tabBarLabelStyle: {
                        fontFamily: 'System',
                        fontSize: 12,
                        lineHeight: 16,
                        fontWeight: typeWeight.strong,
                    },
                    tabBarStyle: rail
                        ? {
                              width: RAIL_WIDTH + insets.left,
                              minWidth: 0,
                              paddingStart: insets.left,
                              paddingEnd: 0,
                          }
                        : { height: touch.flight + 1 + insets.bottom },
                }}>
                <Tabs.Screen
                    name="Fly"
                    component={FlightScreen}
                    options={tab('Fly', 'paragliding')}
                />
                <Tabs.Screen
                    name="BookTab"
                    getComponent={() => require('./BookNavigator').default}
                    options={tab('Flight book', 'book-open-variant')}
                />
                <Tabs.Screen
                    name="Tracking"
                    getComponent={() =>
                        require('@vario/screens/tracking/TrackingScreen')
                            .default
                    }
                    options={{
                        ...tab('Tracking', 'map-marker-radius'),
                        headerShown: true,
                        header: () => (
                            <StackHeader options={{ title: 'Tracking' }} />
                        ),
                    }}
                />
                <Tabs.Screen
                    name="SettingsTab"
                    getComponent={() => require('./SettingsNavigator').default}
                    options={tab('Settings', 'cog')}
                />
            </Tabs.Navigator>
            <DoubleTapShield />
        </>
    )
}

export default MainTabs

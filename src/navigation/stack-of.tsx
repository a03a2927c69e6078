import React from 'react'
import StackHeader from './StackHeader'
import {
    type NativeStackNavigationOptions,
    createNativeStackNavigator,
} from '@react-navigation/native-stack'

/** A screen's code is run when it is first opened, not at start-up, so `load` is a `require`. */
type ScreenRow = [
    title: string,
    load: () => { default: React.FC },
    options?: NativeStackNavigationOptions,
]

const WITH_HEADER: NativeStackNavigationOptions = {
    header: ({ options, back, navigation }) => (
        <StackHeader options={options} onBack={back && navigation.goBack} />
    ),
}

/** A navigator with a row for each of its routes. It opens on the first. */
export const stackOf = <Routes,>(
    screens: Record<keyof Routes, ScreenRow>,
): React.FC => {
    const Stack = createNativeStackNavigator()
    return () => (
        <Stack.Navigator screenOptions={WITH_HEADER}>
            {Object.entries<ScreenRow>(screens).map(
                ([name, [title, load, options]]) => (
                    <Stack.Screen
                        key={name}
                        name={name}
                        getComponent={() => load().default}
                        options={{ title, ...options }}
                    />
                ),
            )}
        </Stack.Navigator>
    )
}

import type { BookRoutes } from '@vario/types/navigation'
import FlightBookScreen from '@vario/screens/book/FlightBookScreen'
import React from 'react'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { stackOptions } from './stack-options'

/* eslint-disable @typescript-eslint/no-require-imports -- A screen's code is run when it is first opened, not at start-up. */

const Stack = createNativeStackNavigator<BookRoutes>()

const BookNavigator: React.FC = () => (
    <Stack.Navigator screenOptions={stackOptions}>
        <Stack.Screen
            name="FlightBook"
            component={FlightBookScreen}
            options={{ title: 'Flight book' }}
        />
        <Stack.Screen
            name="FlightDetail"
            getComponent={() =>
                require('@vario/screens/book/FlightDetailScreen').default
            }
            options={{ title: 'Flight' }}
        />
    </Stack.Navigator>
)

export default BookNavigator

import type { BookRoutes } from '@vario/types/navigation'
import FlightBookScreen from '@vario/screens/book/FlightBookScreen'
import FlightDetailScreen from '@vario/screens/book/FlightDetailScreen'
import React from 'react'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { stackOptions } from './stack-options'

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
            component={FlightDetailScreen}
            options={{ title: 'Flight' }}
        />
    </Stack.Navigator>
)

export default BookNavigator

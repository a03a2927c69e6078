import type { NativeStackNavigationOptions } from '@react-navigation/native-stack'
import StackHeader from './StackHeader'

export const stackOptions: NativeStackNavigationOptions = {
    header: ({ options, back, navigation }) => (
        <StackHeader options={options} onBack={back && navigation.goBack} />
    ),
}

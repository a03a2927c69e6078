import type { AllRoutes } from '@vario/types/navigation'
import type { NativeStackNavigationProp } from '@react-navigation/native-stack'
import { useNavigation } from '@react-navigation/native'

export const useAppNavigation = (): NativeStackNavigationProp<AllRoutes> =>
    useNavigation<NativeStackNavigationProp<AllRoutes>>()

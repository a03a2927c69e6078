import iconFont from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'
import { loadAsync } from 'expo-font'

export const loadIconFont = (): Promise<void> =>
    loadAsync({ MaterialDesignIcons: iconFont })

import VarioApp from './App'
import { registerRootComponent } from 'expo'

registerRootComponent(VarioApp)

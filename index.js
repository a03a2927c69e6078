import App from './App'
import { registerRootComponent } from 'expo'

registerRootComponent(App)

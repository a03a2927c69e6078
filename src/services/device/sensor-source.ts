// PLACEHOLDER
export { sensorSource } from './sensor-source.web'

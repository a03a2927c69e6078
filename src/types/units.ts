export interface UnitChoice {
    altitude: 'm' | 'ft'
    distance: 'km' | 'mi' | 'nm'
    speed: 'km/h' | 'mph' | 'kt'
    climb: 'm/s' | 'ft/min' | 'kt'
}

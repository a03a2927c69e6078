// PLACEHOLDER
export { phone } from './phone.web'

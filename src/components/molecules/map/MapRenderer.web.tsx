export { default } from './SvgMap'

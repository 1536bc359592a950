export { detectRegions } from './design/regions/detectRegions';

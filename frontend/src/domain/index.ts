export { detectRegions } from './design/regions/detectRegions';
export { calculateAreas } from './estimate/calculateAreas';
export { calculateEstimate } from './estimate/calculateEstimate';

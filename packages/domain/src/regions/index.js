export { REGION_LABELS } from './labels.js';
export { searchRegions } from './search.js';
export { indexVenues } from './venues.js';

export { clusterVenues } from './clusters.js';
export { PROVINCE_OUTLINES } from './outline.generated.js';
export {
  CAPITAL_REGION,
  dragged,
  projection,
  viewportAround,
  viewportOn,
  WHOLE_COUNTRY,
  zoomed,
} from './viewport.js';

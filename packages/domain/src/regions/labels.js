import { ALIASES } from './aliases.js';
import { CATALOGUE } from './catalogue.js';

/**
 * Short names to write on a map, largest regions first. `depth` is 0 for a province.
 * @type {{id: string, ko: string, en: string, depth: number, lat: number, lng: number}[]}
 */
export const REGION_LABELS = CATALOGUE.map(({ region, ownName, ancestors }) => ({
  id: region.name,
  ko: ancestors.length === 0 ? ALIASES[ownName][0] : ownName,
  en: region.englishName.split(',')[0],
  depth: ancestors.length,
  lat: region.lat,
  lng: region.lng,
})).sort((a, b) => a.depth - b.depth);

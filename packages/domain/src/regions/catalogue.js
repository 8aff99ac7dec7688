import { ALIASES, FORMER_NAMES, FORMER_PROVINCES } from './aliases.js';
import { REGION_ROWS } from './regions.generated.js';

/**
 * @typedef {object} Region
 * @property {string} name From the province down: `경기도 수원시 영통구`
 * @property {string} englishName From the district up: `Yeongtong-gu, Suwon-si, Gyeonggi-do`
 * @property {string[]} formerNames
 * @property {number} lat
 * @property {number} lng
 */

/** 강남구 is also 강남, but 중구 is not 중. */
const withStem = (name) => [name, name.replace(/^(.{2,})[시군구]$/, '$1')];

const withEnglishStem = (name) => [name, name.replace(/^(.{3,})-(do|si|gun|gu)$/, '$1')];

const byName = new Map();
for (const [name, english, lat, lng] of REGION_ROWS) {
  const path = name.split(' ');
  const ownName = path.pop();
  const parent = byName.get(path.join(' '));
  const formerNames = FORMER_NAMES[ownName] ?? [];
  const englishName = parent ? `${english}, ${parent.region.englishName}` : english;
  byName.set(name, {
    region: { name, englishName, formerNames, lat, lng },
    ownName,
    names: [
      ...new Set([...withStem(ownName), ...withEnglishStem(english), ...(ALIASES[ownName] ?? [])]),
    ],
    formerNames: formerNames.flatMap(withStem),
    ancestors: parent ? [parent, ...parent.ancestors] : [],
  });
}

/**
 * Every province, city, county and district, with all that it is called. `within` holds the
 * entries whose names may stand beside its own: its ancestors, and a province that it has left.
 */
export const CATALOGUE = [...byName.values()];

for (const entry of CATALOGUE) {
  const formerProvince = byName.get(FORMER_PROVINCES[entry.ownName]);
  entry.within = formerProvince ? [...entry.ancestors, formerProvince] : entry.ancestors;
}

const parents = new Set(CATALOGUE.map(({ ancestors }) => ancestors[0]));

/** The entries that are not divided further. Together they cover the country once. */
export const DISTRICTS = CATALOGUE.filter((entry) => !parents.has(entry));

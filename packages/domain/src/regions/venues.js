import { nearestFirst } from '../geo.js';
import { DISTRICTS } from './catalogue.js';
import { queryWords, spellingsOf } from './spelling.js';

const REGION_WORDS_IN_ADDRESS = 3;

/** Every name of a district, or of a region around it, with the districts that it covers. */
const DISTRICTS_CALLED = new Map();
for (const district of DISTRICTS) {
  for (const level of [district, ...district.within]) {
    for (const name of [...level.names, ...level.formerNames]) {
      DISTRICTS_CALLED.set(name, (DISTRICTS_CALLED.get(name) ?? new Set()).add(district));
    }
  }
}

/** The district that an address names. Where it names several or none, the nearest of them. */
function districtOf({ address, lat, lng }) {
  let candidates;
  for (const word of address.normalize('NFC').trim().split(/\s+/, REGION_WORDS_IN_ADDRESS)) {
    const called = DISTRICTS_CALLED.get(word);
    if (!called) continue;
    const narrowed = [...called].filter((district) => candidates?.includes(district) ?? true);
    if (narrowed.length > 0) candidates = narrowed;
  }
  const centres = (candidates ?? DISTRICTS).map(({ region }) => region);
  return nearestFirst(centres, { lat, lng })[0].place;
}

/**
 * Prepares a venue list for searching as the player types.
 * @template {{name: string, address: string, lat: number, lng: number}} Venue
 * @param {Venue[]} venues
 */
export function indexVenues(venues) {
  const rows = venues.map((venue) => ({
    venue,
    spellings: spellingsOf(venue.name),
    districtName: `${districtOf(venue).name} `,
  }));
  const venuesWhere = (test) => rows.filter(test).map(({ venue }) => venue);

  return {
    /** @param {{name: string}} region */
    inRegion({ name }) {
      const prefix = `${name} `;
      return venuesWhere(({ districtName }) => districtName.startsWith(prefix));
    },

    /** The venues whose names hold every word of the query. */
    named(query) {
      const words = queryWords(query);
      if (words.length === 0) return [];
      return venuesWhere(({ spellings }) =>
        words.every(({ script, text }) => spellings[script].includes(text)),
      );
    },
  };
}

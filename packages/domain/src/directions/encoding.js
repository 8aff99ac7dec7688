const MAX_NAME_CODE_POINTS = 40;
const UNNAMED = '목적지';

// Control characters, and halves of surrogate pairs, which encodeURIComponent refuses.
const UNPRINTABLE = /[\p{Cc}\p{Cs}]/gu;

/** A place's name as one query value. URLSearchParams would write a space as `+`. */
export function encodeName(name) {
  const words = name.normalize('NFC').replace(UNPRINTABLE, ' ').replace(/\s+/g, ' ').trim();
  const label = Array.from(words).slice(0, MAX_NAME_CODE_POINTS).join('').trim();
  return encodeURIComponent(label || UNNAMED);
}

/** @param {{lat: number, lng: number}} point */
export const latLng = ({ lat, lng }) => `${lat},${lng}`;

/** A place as one segment of a Kakao web path, where commas and slashes separate fields. */
export const pathSegment = (place) =>
  `${encodeName(place.name.replace(/[,/\\]/g, ' '))},${latLng(place)}`;

import { deviceStorage } from '../platform/deviceStorage';

// Android cannot read back an item of more than 2 MB, and a Hangul letter takes three bytes.
const PART_LENGTH = 500_000;

const partKey = (key, index) => (index === 0 ? key : `${key}:${index}`);

/** The last part, and only the last, is shorter than `PART_LENGTH`. */
function split(text) {
  if (text.length < PART_LENGTH) return [text];
  // Half an emoji would not survive being stored.
  const end = text.codePointAt(PART_LENGTH - 1) > 0xffff ? PART_LENGTH + 1 : PART_LENGTH;
  return [text.slice(0, end), ...split(text.slice(end))];
}

async function readFrom(key, index) {
  const part = await deviceStorage.getItem(partKey(key, index));
  return part?.length >= PART_LENGTH ? part + (await readFrom(key, index + 1)) : part;
}

async function replaceParts(key, parts) {
  const items = new Map(parts.map((part, index) => [partKey(key, index), part]));
  const isLeftOver = (stored) => stored.split(':')[0] === key && !items.has(stored);
  const leftOver = (await deviceStorage.getAllKeys()).filter(isLeftOver);
  if (items.size > 0) await deviceStorage.multiSet([...items]);
  if (leftOver.length > 0) await deviceStorage.multiRemove(leftOver);
}

/** The device's storage, for a text that may be too long for one of its items. */
export const splitStorage = {
  getItem: (key) => readFrom(key, 0),
  setItem: (key, text) => replaceParts(key, split(text)),
  removeItem: (key) => replaceParts(key, []),
};

import { useWindowDimensions } from 'react-native';

/** What style sheets multiply font sizes by. Phones enlarge text themselves. */
export const FONT_SIZE_FACTOR = 1;

/** The player's text size: 1 is normal, 2 is 200%. */
export const useTextScale = () => useWindowDimensions().fontScale;

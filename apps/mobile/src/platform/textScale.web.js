const DEFAULT_ROOT_FONT_PX = 16;

/** react-native-web sets text in pixels, which ignore the browser's text size unless multiplied. */
export const FONT_SIZE_FACTOR =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_ROOT_FONT_PX;

export const useTextScale = () => FONT_SIZE_FACTOR;

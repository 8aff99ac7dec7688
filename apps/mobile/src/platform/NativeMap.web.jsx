// react-native-maps throws when it is imported in a browser.
export const hasNativeMap = () => false;

export const NativeMap = null;

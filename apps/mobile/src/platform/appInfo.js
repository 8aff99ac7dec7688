import Constants from 'expo-constants';

const { version, scheme, extra } = Constants.expoConfig;

export const APP_VERSION = version;
export const APP_SCHEME = scheme;
export const APP_ID = extra.appId;

/** The `extra` block of app.config.js. */
export const appExtra = extra;

import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** The browser named by `CHROMIUM_PATH`, else the first on the `PATH`, else undefined. */
export const findChromium = () =>
  process.env.CHROMIUM_PATH ||
  NAMES.flatMap((name) => process.env.PATH.split(delimiter).map((dir) => join(dir, name))).find(
    existsSync,
  );

import { mdiBike, mdiBus, mdiCar, mdiWalk } from '@mdi/js';

export const MODE_ICONS = { car: mdiCar, transit: mdiBus, walk: mdiWalk, bike: mdiBike };

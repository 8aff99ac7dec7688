export { appsFor, installUrl, MAP_APPS, schemesToDeclare, TRAVEL_MODES } from './apps.js';
export { directionsUrls, placeUrl, routeOrigin } from './urls.js';

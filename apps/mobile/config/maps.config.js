/** What the map, location and directions add to the native configuration. */
module.exports = () => ({ plugins: [], infoPlist: {}, androidQueries: {}, extra: {} });

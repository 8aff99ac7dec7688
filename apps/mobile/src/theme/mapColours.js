/** The outline map's own colours. Pins and names use the palette. */
export const mapColours = { sea: '#D3E9F4', land: '#FBFAF5', border: '#C9CFD4' };

import { http } from './http';

export const fetchVenues = async () => (await http.get('/venues')).items;

export const fetchVenue = (venueId) => http.get(`/venues/${encodeURIComponent(venueId)}`);

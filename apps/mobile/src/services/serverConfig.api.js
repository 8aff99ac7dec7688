import { http } from './http';

export const fetchServerConfig = () => http.get('/config');

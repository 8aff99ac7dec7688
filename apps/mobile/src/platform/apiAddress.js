export const API_URL = process.env.EXPO_PUBLIC_API_URL;

if (!API_URL) throw new Error('Set EXPO_PUBLIC_API_URL to the address of the server, and rebuild.');

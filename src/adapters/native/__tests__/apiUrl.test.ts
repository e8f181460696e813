import { resolveApiUrl } from '../apiUrl';

it('uses the development server when API_URL is empty', () => {
  expect(resolveApiUrl('')).toBe('http://localhost:8000');
});

it('removes a trailing slash', () => {
  expect(resolveApiUrl('https://api.example.com/')).toBe('https://api.example.com');
});

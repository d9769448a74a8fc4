import { requireHttpsUrl } from './api-url';

it('returns an https address without its trailing slash', () => {
  expect(requireHttpsUrl('https://api.example.com/v1/')).toBe('https://api.example.com/v1');
});

it.each([undefined, '', 'http://api.example.com', 'api.example.com', 'https://'])(
  'rejects apiUrl=%s',
  (apiUrl) => {
    expect(() => requireHttpsUrl(apiUrl)).toThrow('must be an https address');
  },
);

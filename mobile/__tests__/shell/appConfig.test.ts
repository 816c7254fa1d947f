import appConfig from '@/app.config';

function configure(address, mode = 'production') {
  Object.assign(process.env, { EXPO_PUBLIC_API_URL: address, NODE_ENV: mode });
  return appConfig();
}

const settings = { ...process.env };
afterEach(() => void Object.assign(process.env, settings));

test.each([
  'http://debei.example',
  'http://192.168.1.20:4000',
  'http://localhost.example',
  'http://127.0.0.1.example',
])('%s is refused for a release and allowed for development', (address) => {
  expect(() => configure(address)).toThrow('EXPO_PUBLIC_API_URL must use https');
  expect(configure(address, 'development').ios.associatedDomains).toEqual([]);
});

test.each([
  'https://debei.example/',
  'http://localhost:4000',
  'http://127.0.0.1',
  'http://[::1]:80',
])('%s is allowed for a release', (address) => expect(configure(address).name).toBe('Debei'));

test.each(['debei.example', 'https://debei.example/api', 'ftp://debei.example'])(
  '%s is no origin',
  (address) => expect(() => configure(address, 'development')).toThrow('with no path'),
);

test('links to the server’s host open the app', () => {
  const { ios, android } = configure('https://debei.example');
  expect(ios.associatedDomains).toEqual(['applinks:debei.example']);
  expect(android.intentFilters[0].data.map((link) => link.host + link.pathPrefix)).toEqual(
    ['/i/', '/g/', '/u/', '/events/', '/verify'].map((path) => `debei.example${path}`),
  );
});

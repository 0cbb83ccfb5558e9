import { spawnSync } from 'node:child_process';

function runIosCheck(settings) {
  return spawnSync('ios/check-release-settings.sh', {
    env: { PATH: process.env.PATH, CONFIGURATION: 'Release', ...settings },
    encoding: 'utf8',
  });
}

test('a release build accepts an HTTPS host without a map token', () => {
  expect(
    runIosCheck({ LANYUAN_API_URL: 'https://api.example.com' }).status,
  ).toBe(0);
});

test.each([
  undefined,
  'http://api.example.com',
  'https:',
  'https://api.example.com/',
])('a release build refuses the address %j', apiUrl => {
  expect(runIosCheck({ LANYUAN_API_URL: apiUrl })).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('LANYUAN_API_URL must be https://HOST'),
  });
});

test('a release build refuses a secret map token', () => {
  expect(
    runIosCheck({
      LANYUAN_API_URL: 'https://api.example.com',
      LANYUAN_MAPBOX_TOKEN: 'sk.secret',
    }).status,
  ).toBe(1);
});

test('a debug build needs no settings', () => {
  expect(runIosCheck({ CONFIGURATION: 'Debug' }).status).toBe(0);
});

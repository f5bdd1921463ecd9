import { failureOf } from './response';

const response = (status, body = '', retryAfter = null) => ({
  status,
  retryAfter,
  body: Buffer.from(body, 'latin1'),
});

it.each(['\x89PNG\r\n', '\xFF\xD8\xFF\xE0', 'RIFF\n\0\0\0WEBP'])(
  'accepts an image that starts %j',
  (body) => {
    expect(failureOf(response(200, body), 0)).toBeNull();
  },
);

it('refuses a sign-in page that comes with HTTP 200', () => {
  expect(failureOf(response(200, '<html>'), 0).reason).toMatch(/sign in/);
});

it('refuses a picture of an error', () => {
  expect(failureOf(response(403, '\x89PNG'), 0).reason).toMatch(/refused.*403/);
});

it.each([
  ['120', 121_000],
  ['Thu, 01 Jan 1970 00:10:00 GMT', 600_000],
  ['soon', null],
])('reads a Retry-After of "%s" as %s', (header, retryAt) => {
  expect(failureOf(response(429, '', header), 1000).retryAt).toBe(retryAt);
});

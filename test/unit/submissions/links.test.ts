import {
  isFacebookUrl,
  isHttpsUrl,
  normalizeLink,
} from '../../../src/domain/links';

describe('isHttpsUrl', () => {
  it.each([
    'https://example.ph',
    'https://example.ph:8443/menu?day=fri#lunch',
    'https://example.ph/@amina',
  ])('accepts %s', url => {
    expect(isHttpsUrl(url)).toBe(true);
  });

  it.each([
    'http://example.ph',
    // eslint-disable-next-line no-script-url
    'javascript:alert(1)',
    'intent://x',
    'https://',
    'https://localhost',
    'https://facebook.com@example.ph',
    'https://example.ph/a b',
    'https://example.ph\n',
  ])('refuses %j', url => {
    expect(isHttpsUrl(url)).toBe(false);
  });
});

describe('normalizeLink', () => {
  it.each([
    ['www.example.ph', 'https://www.example.ph'],
    ['example.ph:8443', 'https://example.ph:8443'],
    ['Https://example.ph/Menu', 'https://example.ph/Menu'],
    ['http://example.ph', 'http://example.ph'],
    ['', ''],
  ])('turns %j into %j', (text, expected) => {
    expect(normalizeLink(text)).toBe(expected);
  });
});

describe('isFacebookUrl', () => {
  it.each([
    ['https://m.facebook.com/amina', true],
    ['https://fb.me/amina', true],
    ['https://facebook.com.example.ph/amina', false],
    ['https://notfacebook.com', false],
  ])('classifies %s as %s', (url, expected) => {
    expect(isFacebookUrl(url)).toBe(expected);
  });
});

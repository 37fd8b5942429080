import {parseAppDownloadUrl} from 'functions/src/appDownloadUrl';

it.each([undefined, ''])('returns null for %p', value => {
  expect(parseAppDownloadUrl(value)).toBeNull();
});

it('returns an https URL unchanged', () => {
  expect(parseAppDownloadUrl('https://example.test/app')).toBe('https://example.test/app');
});

it.each(['example.test/app', 'http://example.test/app'])('refuses %s by the name of the setting', value => {
  expect(() => parseAppDownloadUrl(value)).toThrow('APP_DOWNLOAD_URL');
});

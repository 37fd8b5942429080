import {renderMail} from 'functions/src/mail/layout';

const MARKUP = '<script>"x" & y</script>';
const ESCAPED_MARKUP = '&lt;script&gt;&quot;x&quot; &amp; y&lt;/script&gt;';
const MINIMAL_CONTENT = {heading: 'Heading', paragraphs: ['First', 'Second'], footer: 'Footer'};

it.each([
  ['heading', {heading: MARKUP}],
  ['paragraph', {paragraphs: [MARKUP]}],
  ['highlight', {highlight: MARKUP}],
  ['figure', {figures: [{label: MARKUP, value: MARKUP}]}],
  ['action', {action: {label: MARKUP, url: MARKUP}}],
  ['footer', {footer: MARKUP}],
  ['footer link', {footerLink: {label: MARKUP, url: MARKUP}}],
])('escapes the %s in the HTML part only', (_name, content) => {
  const {html, text} = renderMail({...MINIMAL_CONTENT, ...content});

  expect(html).toContain(ESCAPED_MARKUP);
  expect(html).not.toContain('<script>');
  expect(text).toContain(MARKUP);
});

it('omits absent parts', () => {
  const {html, text} = renderMail(MINIMAL_CONTENT);

  expect(text).toBe('Heading\n\nFirst\n\nSecond\n\nFooter');
  expect(html).not.toMatch(/undefined|<a |<table/);
});

import { html } from './html';

test('escapes an interpolated string', () => {
  expect(html`${`<a href="x">'&`}`.markup).toBe('&#60;a href=&#34;x&#34;&#62;&#39;&#38;');
});

test('escapes the text of a nested template once', () => {
  const cells = ['a&b', 0].map((cell) => html`<i>${cell}</i>`);

  expect(html`${cells}`.markup).toBe('<i>a&#38;b</i><i>0</i>');
});

test('renders nothing for false and undefined', () => {
  expect(html`${false}${undefined}`.markup).toBe('');
});

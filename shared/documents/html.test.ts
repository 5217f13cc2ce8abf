import palette from '../../theme/palette.json';
import { html } from './html';
import { STYLESHEET } from './stylesheet';

test('text is escaped once, however deep it sits', () => {
  const inner = html`<i>${'<b>"Tom" & Jerry\'s'}</i>`;
  expect(String(html`<p>${[inner, ['<']]}</p>`)).toBe(
    '<p><i>&#60;b&#62;&#34;Tom&#34; &#38; Jerry&#39;s</i>&#60;</p>',
  );
});

test('a part that is switched off prints nothing', () => {
  expect(String(html`<p>${false}${null}${undefined}</p>`)).toBe('<p></p>');
});

test('documents use the colours of the light theme', () => {
  const colours = [...String(STYLESHEET).matchAll(/--(\w+): (#\w+)/g)].map(
    ([, name, value]) => [name, value?.toUpperCase()],
  );
  expect(colours).not.toHaveLength(0);
  expect(palette.light).toMatchObject(Object.fromEntries(colours));
});

import { element } from './dom';

const files = import.meta.glob<string>('../../assets/fonts/*.ttf', {
  query: '?url',
  import: 'default',
  eager: true,
});

/** A phone knows each font by its PostScript name, which is also its file's name. */
export const FONT_FACES = Object.entries(files)
  .map(([file, url]) => {
    const name = file.replace(/^.*\/|\.ttf$/g, '');
    return `@font-face { font-family: '${name}'; font-weight: 100 900; src: url('${new URL(url, location.href)}'); }`;
  })
  .join('\n');

export async function loadFonts() {
  document.head.append(element('style', {}, FONT_FACES));
  await Promise.all([...document.fonts].map(font => font.load()));
}

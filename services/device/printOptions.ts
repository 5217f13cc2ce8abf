import type { PDFOptions } from 'react-native-html-to-pdf';

const PAPER_POINTS = {
  A4: { width: 595, height: 842 },
  Letter: { width: 612, height: 792 },
};

/** The 16 mm that documents set with `@page`. */
const MARGIN_POINTS = (16 / 25.4) * 72;

/** A web view can't see the fonts that the app registers, so it loads their files. */
const FONT_FACES = [
  'Fraunces-Bold',
  'PlusJakartaSans-Regular',
  'PlusJakartaSans-Medium',
  'PlusJakartaSans-SemiBold',
]
  // Each face claims every weight, or a heading would be made bold a second time.
  .map(
    font =>
      `@font-face{font-family:'${font}';font-weight:100 900;src:url('${font}.ttf')}`,
  )
  .join('');

type Paper = keyof typeof PAPER_POINTS;

function withStyle(html: string, css: string): string {
  return html.replace('</head>', `<style>${css}</style></head>`);
}

/** Android takes its margins from the document's `@page` rule. */
export function androidPrintOptions(html: string, paper: Paper): PDFOptions {
  return {
    ...PAPER_POINTS[paper],
    html: withStyle(html, FONT_FACES),
    baseURL: 'file:///android_asset/fonts/',
  };
}

/** iOS resolves addresses against the app bundle, and takes its margins from `padding`. */
export function iosPrintOptions(html: string, paper: Paper): PDFOptions {
  return {
    ...PAPER_POINTS[paper],
    // Only newer versions of WebKit honour `@page` margins, and there they would be doubled.
    html: withStyle(html, `${FONT_FACES}@page{margin:0}`),
    padding: MARGIN_POINTS,
    // The library's own page colour is grey.
    bgColor: '#FFFFFF',
    shouldPrintBackgrounds: true,
  };
}

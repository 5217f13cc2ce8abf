import { BASE_STYLES } from './styles/base';
import { BOOK_STYLES } from './styles/book';
import { HEADER_STYLES } from './styles/header';
import { TABLE_STYLES } from './styles/table';
import { TEXT_STYLES } from './styles/text';

/**
 * The app's light colours and type, for paper. Rules do the work of fills, which
 * spares ink and survives a printer that drops backgrounds. The device supplies
 * the font files and the paper size.
 */
export const STYLESHEET = [
  BASE_STYLES,
  BOOK_STYLES,
  HEADER_STYLES,
  TABLE_STYLES,
  TEXT_STYLES,
];

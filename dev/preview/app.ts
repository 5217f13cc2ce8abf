import { loadStorage } from './device/storage';
import { loadFonts } from './fonts';

// The app's code loads while the browser reads its data and fonts.
const [storage, { mountApp }] = await Promise.all([
  loadStorage(),
  import('./mountApp'),
  loadFonts(),
]);

mountApp(storage);

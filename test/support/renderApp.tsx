import { act, render } from '@testing-library/react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';
import App from '../../App';
import { sampleBar } from '../../dev/samples/sampleBar';
import { rootNavigation } from '../../navigation/rootNavigation';
import { settingsFor } from '../../services/regionDefaults';
import { add } from '../../shared/records/edits';
import * as accountStore from '../../stores/account/accountStore';
import { openLibraryStore } from '../../stores/libraryStore';
import { nativeCss } from './nativeCss';
import { testDevice } from './testDevice';

const css = nativeCss();

/** The whole app on the sample bar, with the styles that a phone gets. */
export async function renderApp(device = testDevice()) {
  setupAllComponents();
  registerCSS(css, { inlineRem: 16 });
  openLibraryStore(device.storage.open('local'), settingsFor(device.locale))
    .getState()
    .commit(sampleBar().map(add));
  render(<App services={device} />);
  await act(async () => {});
}

/** Returns the library store that the rendered app uses. */
export async function renderAppWithStore() {
  const openAccountStore = jest.spyOn(accountStore, 'openAccountStore');
  await renderApp();
  return openAccountStore.mock.results.at(-1).value.getState().library;
}

export const goTo = (name, params) =>
  act(async () => rootNavigation.navigate(name, params));

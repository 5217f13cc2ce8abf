import type { BarRecord } from '../../../shared/records/types';
import { largeLibrary } from '../../samples/largeLibrary';
import { markIn, withOwnIds } from '../../samples/ownIds';
import { sampleBar } from '../../samples/sampleBar';
import { addRecords } from '../addRecords';
import { eraseStorage } from '../device/storage';
import { find } from '../dom';
import { loadFonts } from '../fonts';
import { isOn, setSwitch, type Switch } from '../switches';
import { showMailbox } from './mailbox';
import { connectModelFault } from './modelFault';

const frame = find('main');
const phone = find('#phone');
const buttons = find<HTMLFieldSetElement>('#library');
const status = find('#status');

/** The app holds its data in memory, so it is closed while that data changes. */
async function withAppClosed(job: () => Promise<string>) {
  buttons.disabled = true;
  status.textContent = 'Working…';
  phone.remove();
  status.textContent = await job().catch(error => `That didn’t work. ${error}`);
  frame.append(phone);
  buttons.disabled = false;
}

const load = (samplesIn: (currency: string) => BarRecord[]) =>
  withAppClosed(async () => {
    const added = await addRecords((currency, library) => {
      const samples = samplesIn(currency);
      return withOwnIds(samples, markIn(library, samples));
    });
    return added === 0
      ? 'Already loaded.'
      : `Records added: ${added.toLocaleString('en-GB')}.`;
  });

async function erase() {
  if (window.confirm('Erase everything that Pourbook keeps in this browser?')) {
    await withAppClosed(() =>
      eraseStorage().then(() => 'Everything is erased.'),
    );
  }
}

function connectSwitch(name: Switch) {
  const input = find<HTMLInputElement>(`#${name}`);
  input.checked = isOn(name);
  input.onchange = () => setSwitch(name, input.checked);
}

find('#sample').onclick = () => load(sampleBar);
find('#large').onclick = () =>
  load(currency => largeLibrary({ recipes: 5000, products: 2000, currency }));
find('#erase').onclick = erase;
connectSwitch('offline');
connectSwitch('deny-permissions');
connectSwitch('full-storage');
connectModelFault();
showMailbox();
await loadFonts();

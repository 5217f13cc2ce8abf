import { fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceContext } from '../contexts/DeviceContext';
import { LibraryContext } from '../contexts/LibraryContext';
import { PREFIXES } from '../stores/disk/keys';
import { openLibraryStore } from '../stores/libraryStore';
import { testDevice } from '../test/support/testDevice';
import { SetAsideNotice } from './SetAsideNotice';

test('a dismissed notice stays away until another record is unreadable', () => {
  const device = testDevice();
  const storage = device.storage.open('library');
  const start = () =>
    render(
      <DeviceContext value={device}>
        <LibraryContext
          value={openLibraryStore(storage, { unit: 'ml', currency: 'GBP' })}
        >
          <SetAsideNotice dismissible />
          <SetAsideNotice />
        </LibraryContext>
      </DeviceContext>,
    );

  storage.set(`${PREFIXES.record}one`, '{"name":');
  start();
  expect(screen.getAllByText(/1 saved record,/)).toHaveLength(2);
  fireEvent.press(screen.getByText('Dismiss'));
  start();
  expect(screen.getAllByText(/1 saved record,/)).toHaveLength(1);

  storage.set(`${PREFIXES.record}two`, '{}');
  start();
  expect(screen.getAllByText(/2 saved records/)).toHaveLength(2);
});

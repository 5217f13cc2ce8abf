import { act, renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { DeviceContext } from '../contexts/DeviceContext';
import { AccountProvider } from '../contexts/AccountProvider';
import type { DeviceServices } from '../services/device/types';
import { showToast, useOverlays } from '../stores/overlayStore';
import { testDevice } from '../test/support/testDevice';
import { useExport } from './useExport';

jest.useFakeTimers();

async function startExport(services: Partial<DeviceServices>) {
  const device = testDevice(services);
  const wrapper = ({ children }: { children: ReactNode }) => (
    <DeviceContext value={device}>
      <AccountProvider serverUrl="">{children}</AccountProvider>
    </DeviceContext>
  );
  const { result } = renderHook(useExport, { wrapper });
  await act(async () => {
    result.current.exportPdf(() => ({ title: 'Negroni', html: '<p></p>' }));
    await jest.advanceTimersByTimeAsync(100);
  });
  return result;
}

beforeEach(() => showToast(null));

test('is busy until the share sheet closes, and then says nothing', async () => {
  let close = () => {};
  const shareFile = jest.fn(
    () =>
      new Promise<void>(resolve => {
        close = resolve;
      }),
  );
  const result = await startExport({ shareSheet: { shareFile } });
  expect(shareFile).toHaveBeenCalledWith(
    expect.objectContaining({ name: 'Negroni.pdf' }),
  );
  expect(result.current.exporting).toBe(true);

  await act(async () => close());
  expect(result.current.exporting).toBe(false);
  expect(useOverlays.getState().toast).toBeNull();
});

test('a failure says why, and the export can be tried again', async () => {
  const result = await startExport({
    pdf: { print: () => Promise.reject(new Error('The disk is full.')) },
  });
  expect(useOverlays.getState().toast).toMatchObject({
    message: 'The export failed. The disk is full.',
    failed: true,
  });
  expect(result.current.exporting).toBe(false);
});

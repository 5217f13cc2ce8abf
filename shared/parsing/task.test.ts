import { runTaskInSlices, scaleProgress } from './task';

/** Each step takes 100 ms on the mocked clock, which is longer than a slice. */
function* createSlowTask() {
  for (const progress of [0.25, 0.5]) {
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 100);
    yield progress;
  }
  return 'result';
}

afterEach(() => jest.restoreAllMocks());

test('runTaskInSlices reports progress after each slice', async () => {
  const onProgress = jest.fn();
  const result = await runTaskInSlices(createSlowTask(), {
    signal: { aborted: false },
    onProgress,
  });
  expect(onProgress.mock.calls).toEqual([[0.25], [0.5]]);
  expect(result).toBe('result');
});

test('runTaskInSlices stops when its signal is aborted', async () => {
  const controller = new AbortController();
  const onProgress = jest.fn(() => controller.abort());
  const result = await runTaskInSlices(createSlowTask(), {
    signal: controller.signal,
    onProgress,
  });
  expect(onProgress).toHaveBeenCalledTimes(1);
  expect(result).toBeUndefined();
});

test('scaleProgress maps progress onto a range', () => {
  expect([...scaleProgress(createSlowTask(), 0.5, 1)]).toEqual([0.625, 0.75]);
});

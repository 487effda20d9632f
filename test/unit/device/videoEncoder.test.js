import { loadOnPhone, nativeEvent, rejecting } from '../../support/phone';

const request = {
  stills: [{ uri: 'file:///c/0.png', durationMs: 3000 }],
  width: 1080,
  height: 1920,
  framesPerSecond: 30,
  outputUri: 'file:///c/quiz.mp4',
};

const onProgress = nativeEvent();
const heard = jest.fn();

const encodeWith = encode =>
  loadOnPhone('videoEncoder', { VideoEncoder: { encode, onProgress } }).encode(
    request,
    heard,
  );

// However an export ends, it hears nothing of the next.
afterEach(() => {
  heard.mockClear();
  onProgress.emit(0.1);
  expect(heard).not.toHaveBeenCalled();
});

test('a finished export reports its progress, then its file', async () => {
  const encode = jest.fn(async () => {
    onProgress.emit(0.5);
    return true;
  });

  expect(await encodeWith(encode)).toEqual({
    outcome: 'finished',
    uri: request.outputUri,
  });
  expect(encode).toHaveBeenCalledWith(
    request.stills,
    1080,
    1920,
    30,
    request.outputUri,
  );
  expect(heard.mock.calls).toEqual([[0.5]]);
});

test('a cancelled export is no failure', async () => {
  expect(await encodeWith(async () => false)).toEqual({ outcome: 'cancelled' });
});

test('a failed export rejects with the cause', async () => {
  await expect(encodeWith(rejecting('E_ENCODE', 'Disk Full'))).rejects.toThrow(
    'Disk Full',
  );
});

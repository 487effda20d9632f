import { configureStore } from '@reduxjs/toolkit';
import { rootReducer } from '../../../src/state/rootReducer';
import {
  selectVideoJob,
  videoKindChosen,
  videoMakerOpened,
  videoPerfumeAdded,
} from '../../../src/state/slices/videoSlice';
import { cancelExport, startExport } from '../../../src/state/thunks/video';
import { aJournal, aPerfume } from '../../support/records';
import { memoryFolder, stubEncoder } from '../../support/stubEncoder';

const cedar = aPerfume({ name: 'Cedar Dusk', topNotes: ['bergamot'] });
const fig = aPerfume({ name: 'Fig & Salt', baseNotes: ['driftwood'] });

let folder, encoder, store, draw;

beforeEach(() => {
  folder = memoryFolder();
  encoder = stubEncoder(folder);
  draw = jest.fn(async poster => poster.title);
  const extraArgument = { exportFolder: folder, videoEncoder: encoder };
  store = configureStore({
    reducer: rootReducer,
    preloadedState: { journal: aJournal({ perfumes: [cedar, fig] }) },
    middleware: defaults => defaults({ thunk: { extraArgument } }),
  });
  store.dispatch(videoMakerOpened(cedar.id));
  store.dispatch(videoPerfumeAdded(fig.id));
  store.dispatch(videoKindChosen('quiz'));
});

const start = () => store.dispatch(startExport(draw));
const cancel = () => store.dispatch(cancelExport());
const fillDisk = () => (folder.free = 1_000_000);
const job = () => selectVideoJob(store.getState());

test('an export encodes the scenes in order and keeps only the video', async () => {
  const ended = start();
  const request = await encoder.halfWay;

  expect(request).toMatchObject({
    width: 1080,
    height: 1920,
    framesPerSecond: 30,
  });
  expect(
    request.stills.map(({ uri, durationMs }) => [
      folder.files.get(uri),
      durationMs,
    ]),
  ).toEqual([
    ['Guess the perfume', 3000],
    ['Cedar Dusk', 2000],
    ['Guess the perfume', 3000],
    ['Fig & Salt', 2000],
  ]);
  expect(job()).toMatchObject({ status: 'running', percent: 62 });

  encoder.finish();
  await ended;
  expect(job()).toMatchObject({
    status: 'finished',
    file: { type: 'video/mp4' },
  });
  expect([...folder.files.keys()]).toEqual([job().file.name]);
});

test('each still is on disk before the next is drawn', async () => {
  const written = [];
  draw.mockImplementation(async () => written.push(folder.files.size));
  const ended = start();
  await encoder.halfWay;
  encoder.finish();
  await ended;

  expect(written).toEqual([0, 1, 2, 3]);
});

test('a second tap on Export starts nothing more', async () => {
  const ended = Promise.all([start(), start()]);
  await encoder.halfWay;
  encoder.finish();
  await ended;

  expect(draw).toHaveBeenCalledTimes(4);
});

test('with too little room, nothing is drawn', async () => {
  fillDisk();

  expect(await start()).toBe('lowStorage');
  expect(draw).not.toHaveBeenCalled();
});

const fail = () => {
  throw new Error('It went wrong.');
};

test.each([
  ['Cancel', cancel, 'cancelled'],
  ['a disk that fills up', fillDisk, 'lowStorage'],
  ['a failure', fail, 'failed'],
])('%s while drawing deletes the stills', async (_, interrupt, status) => {
  draw
    .mockResolvedValueOnce('first')
    .mockImplementationOnce(async () => interrupt());

  expect(await start()).toBe(status);
  expect(draw).toHaveBeenCalledTimes(2);
  expect(folder.files.size).toBe(0);
});

test.each([
  ['Cancel', [cancel], 'cancelled'],
  ['Cancel on the last frame', [() => encoder.finish(), cancel], 'cancelled'],
  ['a disk that runs low', [fillDisk], 'lowStorage'],
  ['a full disk', [fillDisk, () => encoder.fail()], 'lowStorage'],
  ['a failure', [() => encoder.fail()], 'failed'],
])(
  '%s while encoding deletes the partial file and the stills',
  async (_, steps, status) => {
    const ended = start();
    await encoder.halfWay;
    expect(folder.files.size).toBe(5);

    steps.forEach(step => step());
    expect(await ended).toBe(status);
    expect(job()).toBeUndefined();
    expect(folder.files.size).toBe(0);
  },
);

test('a file that will not go does not keep the others', async () => {
  jest.spyOn(folder, 'remove').mockRejectedValueOnce(new Error('In use.'));
  const ended = start();
  await encoder.halfWay;
  cancel();

  expect(await ended).toBe('cancelled');
  expect(folder.files.size).toBe(1);
});

test('changing the choices puts a finished video aside', async () => {
  const ended = start();
  await encoder.halfWay;
  encoder.finish();
  await ended;
  store.dispatch(videoKindChosen('introduce'));

  expect(job()).toBeUndefined();
});

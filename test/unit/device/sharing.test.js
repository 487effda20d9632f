import { loadOnPhone, rejecting } from '../../support/phone';

const image = { uri: 'file:///c/may.png', name: 'may.png', type: 'image/png' };
const video = {
  uri: 'file:///c/quiz.mp4',
  name: 'quiz.mp4',
  type: 'video/mp4',
};

const sharingWith = ({ open, saveToCameraRoll }, phone) =>
  loadOnPhone(
    'sharing',
    {
      RNShare: { getConstants: () => ({}), open },
      RNCCameraRoll: {
        saveToCameraRoll,
        addListener() {},
        removeListeners() {},
      },
      RNCCameraRollPermission: { addListener() {}, removeListeners() {} },
    },
    phone,
  );

test('closing the share sheet is no error', async () => {
  const open = jest.fn(async () => ({ success: false, message: 'CANCELED' }));

  await expect(sharingWith({ open }).share(image)).resolves.toBeUndefined();
  expect(open).toHaveBeenCalledWith(
    expect.objectContaining({ urls: [image.uri], type: 'image/png' }),
  );
});

describe('saving to photos on iOS', () => {
  const save = (saveToCameraRoll, file = image) =>
    sharingWith({ saveToCameraRoll }).saveToPhotos(file);

  test.each([
    ['photo', image],
    ['video', video],
  ])('saves a %s into no album', async (type, file) => {
    const native = jest.fn(async () => ({}));

    expect(await save(native, file)).toBe('saved');
    expect(native).toHaveBeenCalledWith(file.uri, { type, album: '' });
  });

  test.each(['DENIED', 'RESTRICTED'])('knows access that is %s', async how => {
    expect(await save(rejecting(`E_PHOTO_LIBRARY_AUTH_${how}`))).toBe('denied');
  });

  test('counts as saved with add-only access, though the library rejects', async () => {
    const unseen = 'Unknown error from a native module';

    expect(await save(rejecting('E_UNABLE_TO_SAVE', unseen))).toBe('saved');
  });

  test('fails when the system gives a cause', async () => {
    await expect(
      save(rejecting('E_UNABLE_TO_SAVE', 'Not enough space')),
    ).rejects.toThrow('Not enough space');
  });
});

test.each`
  version | answer               | outcome     | questions | saves
  ${28}   | ${'granted'}         | ${'saved'}  | ${1}      | ${1}
  ${28}   | ${'denied'}          | ${'denied'} | ${1}      | ${0}
  ${24}   | ${'never_ask_again'} | ${'denied'} | ${1}      | ${0}
  ${29}   | ${'denied'}          | ${'saved'}  | ${0}      | ${1}
`(
  'at Android API $version, with storage $answer, a photo is $outcome',
  async ({ version, answer, outcome, questions, saves }) => {
    const saveToCameraRoll = jest.fn(async () => ({}));
    const sharing = sharingWith(
      { saveToCameraRoll },
      { os: 'android', version },
    );
    const ask = jest
      .spyOn(require('react-native').PermissionsAndroid, 'request')
      .mockResolvedValue(answer);

    expect(await sharing.saveToPhotos(image)).toBe(outcome);
    expect(ask).toHaveBeenCalledTimes(questions);
    expect(saveToCameraRoll).toHaveBeenCalledTimes(saves);
  },
);

import { screen } from '@testing-library/react-native';
import { listDraftMediaKeys } from '../../../src/services/draftMedia';
import { createFakeDevice } from '../../fakes/device';
import { createBundle } from '../../fixtures/bundle';
import { createJpegBytes, createMp3Bytes } from '../../fixtures/mediaBytes';
import {
  createPickedFile,
  enterEditor,
  expectText,
  openPeachDisease,
  renderEditor,
  saveForm,
  typeText,
} from '../../support/editorApp';
import { launchApp, press } from '../../support/renderApp';

const openPestForm = async (name, options) => {
  const editor = await renderEditor({
    device: createFakeDevice({ isOnline: false }),
    ...options,
  });
  await openPeachDisease(name);
  await press(/^Edit pest/);
  return editor;
};

const pickPhotos = async (device, count) => {
  device.pickImages.mockResolvedValue(
    Array.from({ length: count }, (_, index) =>
      createPickedFile(
        device,
        `${index}.jpg`,
        createJpegBytes({ width: 100 + index }),
      ),
    ),
  );
  await press('Add image');
};

const pickClip = async (device, seconds) => {
  device.pickDocument.mockResolvedValue(
    createPickedFile(device, 'talk.mp3', createMp3Bytes(seconds)),
  );
  await press('Add audio');
};

const createBundleWithImages = count =>
  createBundle({
    galleryImages: Array.from({ length: count }, (_, index) => ({
      id: `image-${index}`,
      pestId: 'brown-rot',
      key: `image-${index}.jpg`,
      position: index + 1,
    })),
  });

test('acceptance check 3: at six images, Add image is disabled with "Maximum 6 images"', async () => {
  await openPestForm('Brown rot', { bundle: createBundleWithImages(6) });

  await expectText('Maximum 6 images');
  expect(screen.getByRole('button', { name: 'Add image' })).toBeDisabled();
});

test('a gallery that a merge left over the limit saves once a photo is removed', async () => {
  await openPestForm('Brown rot', { bundle: createBundleWithImages(7) });
  await press('Save');
  await expectText(/^Not saved/);
  await press('Edit photo 7');
  await press('Remove photo');
  await saveForm();
  await expectText('1 change');
});

test('a picker that returns too many photos fills the gallery and no more', async () => {
  const { device } = await openPestForm('Brown rot');
  await pickPhotos(device, 7);
  await expectText('6 of 6');
  expect(device.pickImages).toHaveBeenCalledWith({ maxCount: 5 });
});

test('a photo gets a caption, a credit, a position and the thumbnail', async () => {
  const { device, expectStoredDraft } = await openPestForm('Brown rot');
  await pickPhotos(device, 1);
  await press('Edit photo 2');
  await typeText('Caption', 'Mummy');
  await screen.findByDisplayValue('Mummy');
  await typeText('Credit', 'CC0');
  await screen.findByDisplayValue('CC0');
  await press('Thumbnail', 'radio');
  await press('Move earlier');
  await press('Done');
  await saveForm();

  await expectStoredDraft(catalog => {
    expect(catalog.getPestImages('brown-rot')).toMatchObject([
      {
        caption: 'Mummy',
        credit: 'CC0',
        position: 1,
        key: catalog.getPest('brown-rot').thumbKey,
      },
      { id: 'brown-rot-1', position: 2 },
    ]);
  });
});

test('a clip shows its length and is saved with it', async () => {
  const { device, expectStoredDraft } = await openPestForm('Peach scab');
  await pickClip(device, 150);
  await screen.findByTestId('audio-player');
  expect(screen.getAllByText('2:30')).not.toHaveLength(0);
  await saveForm();

  await expectStoredDraft(catalog =>
    expect(catalog.getPestContent('peach-scab')).toMatchObject({
      audioKey: expect.stringMatching(/^[0-9a-f]{64}\.mp3$/),
      audioSeconds: 150,
    }),
  );
});

test('a clip that is too long is refused offline, by name', async () => {
  const { device } = await openPestForm('Peach scab');
  await pickClip(device, 300);
  await expectText('talk.mp3 is 5:00 long. The limit is 4:00.');
});

test('a picker failure is shown', async () => {
  const { device } = await openPestForm('Peach scab');
  device.pickImages.mockRejectedValue(new Error('permission'));
  await press('Add image');
  await expectText(/could not be opened/);
});

test("a draft's photo survives a restart offline", async () => {
  const { device, expectStoredDraft } = await openPestForm('Peach scab');
  await pickPhotos(device, 1);
  await expectText('1 of 6');
  const { uri } = screen.getByTestId('image').props;
  await saveForm();
  await expectStoredDraft(catalog =>
    expect(catalog.getPestImages('peach-scab')).toHaveLength(1),
  );

  screen.unmount();
  await launchApp(device);
  await enterEditor();
  await openPeachDisease('Peach scab');
  expect((await screen.findByTestId('image')).props.uri).toBe(uri);
});

test('a photo of a discarded form is deleted when the editor is next opened', async () => {
  const device = createFakeDevice();
  await renderEditor({ device });
  await press('Add crop');
  await pickPhotos(device, 1);
  await screen.findByRole('button', { name: 'Replace' });
  expect(await listDraftMediaKeys(device.fileSystem)).toHaveLength(1);
  await press('Back');
  await press('Discard');
  await screen.findByRole('heading', { name: 'Catalog' });
  await press('Back');
  await press(/^Editor/);
  await screen.findByRole('heading', { name: 'Catalog' });

  expect(await listDraftMediaKeys(device.fileSystem)).toEqual([]);
});

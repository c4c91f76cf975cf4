import { Platform } from 'react-native';
import { nativeModules } from '../fakes/nativeModules';
import { pickDocument, pickImages } from '../../src/device/pickers';

const { ImagePicker, RNDocumentPicker } = nativeModules;

describe('pickImages', () => {
  const setReply = reply =>
    ImagePicker.launchImageLibrary.mockImplementation((_, done) => done(reply));

  const createAsset = name => ({ uri: `file:///tmp/${name}`, fileName: name });

  test('returns decoded local paths', async () => {
    setReply({
      assets: [{ uri: 'file:///a%20b/1.jpg', fileName: 'IMG.heic' }],
    });
    expect(await pickImages({ maxCount: 1 })).toEqual([
      { filePath: '/a b/1.jpg', fileName: 'IMG.heic' },
    ]);
  });

  test('asks for a downscaled, newly encoded photo', async () => {
    setReply({ didCancel: true });
    await pickImages({ maxCount: 4 });
    expect(ImagePicker.launchImageLibrary.mock.calls[0][0]).toMatchObject({
      maxWidth: 2560,
      maxHeight: 2560,
      quality: 0.8,
      selectionLimit: 4,
      // This option would ask for the photo library permission.
      includeExtra: false,
    });
  });

  test('drops photos beyond maxCount', async () => {
    setReply({ assets: ['1.jpg', '2.jpg', '3.jpg'].map(createAsset) });
    expect(await pickImages({ maxCount: 2 })).toHaveLength(2);
  });

  test('returns no photos on cancel', async () => {
    setReply({ didCancel: true });
    expect(await pickImages({ maxCount: 1 })).toEqual([]);
  });

  test('rejects on an error code', async () => {
    setReply({ errorCode: 'others', errorMessage: 'Activity error' });
    await expect(pickImages({ maxCount: 1 })).rejects.toThrow('Activity error');
  });
});

describe('pickDocument', () => {
  const uri = Platform.select({
    ios: 'file:///tmp/Inbox/gu%C3%ADa.csv',
    android: 'content://downloads/document/42',
  });

  const rejectPick = code =>
    RNDocumentPicker.pick.mockRejectedValue(
      Object.assign(new Error(code), { code }),
    );

  beforeEach(() => {
    RNDocumentPicker.pick.mockResolvedValue([
      { uri, name: 'guía.csv', nativeType: null },
    ]);
    RNDocumentPicker.keepLocalCopy.mockResolvedValue([
      { status: 'success', localUri: 'file:///cache/1/picked-document' },
    ]);
  });

  test('returns a copy in the cache, with the original name', async () => {
    expect(await pickDocument({ kind: 'spreadsheet' })).toEqual({
      filePath: '/cache/1/picked-document',
      fileName: 'guía.csv',
    });
    expect(RNDocumentPicker.keepLocalCopy).toHaveBeenCalledWith({
      files: [{ uri, fileName: 'picked-document' }],
      destination: 'cachesDirectory',
    });
  });

  test.each([
    ['audio', { ios: 'public.audio', android: 'audio/*' }],
    ['json', { ios: 'public.json', android: 'application/octet-stream' }],
    [
      'spreadsheet',
      { ios: 'public.comma-separated-values-text', android: 'text/csv' },
    ],
  ])("offers %s files by the platform's type name", async (kind, typeNames) => {
    await pickDocument({ kind });
    expect(RNDocumentPicker.pick.mock.calls[0][0].type).toContain(
      typeNames[Platform.OS],
    );
  });

  test('returns null on cancel', async () => {
    rejectPick('OPERATION_CANCELED');
    expect(await pickDocument({ kind: 'audio' })).toBeNull();
  });

  test('rejects when the picker cannot open', async () => {
    rejectPick('UNABLE_TO_OPEN_FILE_TYPE');
    await expect(pickDocument({ kind: 'audio' })).rejects.toThrow('UNABLE');
  });

  test('rejects when the copy fails', async () => {
    RNDocumentPicker.keepLocalCopy.mockResolvedValue([
      { status: 'error', copyError: 'No space left' },
    ]);
    await expect(pickDocument({ kind: 'audio' })).rejects.toThrow('No space');
  });
});

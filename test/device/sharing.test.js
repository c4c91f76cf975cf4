import { nativeModules } from '../fakes/nativeModules';
import { shareFile } from '../../src/device/sharing';

const { open } = nativeModules.RNShare;
const FILE = { filePath: '/cache/spray log.csv', type: 'text/csv' };

test('shares a file URI with its type', async () => {
  open.mockResolvedValueOnce({ success: true });
  await shareFile(FILE);
  const [{ url, urls, type }] = open.mock.calls[0];
  expect(url ?? urls[0]).toBe('file:///cache/spray%20log.csv');
  expect(type).toBe('text/csv');
});

test('resolves when the sheet is dismissed', async () => {
  open.mockResolvedValueOnce({ success: false, message: 'CANCELED' });
  await expect(shareFile(FILE)).resolves.toBeUndefined();
});

test('rejects when the sheet cannot open', async () => {
  open.mockRejectedValueOnce(new Error('not_available'));
  await expect(shareFile(FILE)).rejects.toThrow('not_available');
});

import { screen, waitFor } from '@testing-library/react-native';
import {
  createBackup,
  parseBackup,
} from '../../../../src/domain/sprayLog/backup';
import { createLog, createRecord } from '../../../fixtures/sprayLog';
import { press } from '../../../support/renderApp';
import {
  expectText,
  installSprayClock,
  openSprayLog,
} from '../../../support/sprayLog';

const PICKED_PATH = '/cache/picked';

installSprayClock();

const openPanel = async () => {
  const device = await openSprayLog(createLog());
  await press('Backup', 'tab');
  return device;
};

const shareFile = async buttonName => {
  const device = await openPanel();
  await press(buttonName);
  await waitFor(() => expect(device.shareFile).toHaveBeenCalled());
  const [file] = device.shareFile.mock.lastCall;
  return { ...file, text: await device.fileSystem.readText(file.filePath) };
};

const restoreText = async (device, text) => {
  await device.fileSystem.writeText(PICKED_PATH, text);
  device.pickDocument.mockResolvedValue({ filePath: PICKED_PATH });
  await press('Choose a backup');
};

test('the CSV goes to the share sheet with translated headings', async () => {
  expect(await shareFile('Export CSV')).toEqual({
    filePath: expect.stringMatching(/spray-log-2026-06-10\.csv$/),
    type: 'text/csv',
    text: expect.stringMatching(/"Harvest after".*"Captan 80 WDG"/s),
  });
});

test('a shared backup holds the whole log', async () => {
  const { text } = await shareFile('Save a backup');

  expect(parseBackup(text)).toEqual(createLog());
});

test('a file that cannot be written gives an error', async () => {
  const device = await openPanel();
  jest
    .spyOn(device.fileSystem, 'writeText')
    .mockRejectedValue(new Error('ENOSPC'));
  await press('Save a backup');

  await expectText('Could not back up');
});

test('a restore reports what it merged', async () => {
  const backup = createLog([createRecord(), createRecord({ id: 'record-2' })]);
  await restoreText(await openPanel(), createBackup(backup));

  await expectText('Added: 1 Updated: 0 Already here: 1');
  await expectText('2 sprays');
});

test('a restore onto full storage is not reported as saved', async () => {
  const device = await openPanel();
  device.storage.setMany.mockRejectedValue(new Error('SQLITE_FULL'));
  await restoreText(
    device,
    createBackup(createLog([createRecord({ id: 'b' })])),
  );

  await expectText('Restored, but not yet saved on this phone');
});

test.each([
  [/newer Petalfall/, '{"format":"petalfall-spray-log","formatVersion":2}'],
  [/not a spray log backup/, 'Start,End'],
  [
    /invalid value at records\[1\]\.blockId/,
    createBackup(
      createLog([createRecord({ id: 'b' }), createRecord({ blockId: 'none' })]),
    ),
  ],
])('a refused backup says %s and changes nothing', async (message, text) => {
  await restoreText(await openPanel(), text);

  await expectText(message);
  expect(screen.getByText('1 spray')).toBeTruthy();
});

test('a file above the size limit is refused', async () => {
  const device = await openPanel();
  jest.spyOn(device.fileSystem, 'getFileSize').mockResolvedValue(60_000_000);
  await restoreText(device, '');

  await expectText(/50 MB limit/);
});

test('canceling the picker shows no message', async () => {
  await openPanel();
  await press('Choose a backup');

  await screen.findByRole('button', { name: 'Choose a backup', busy: false });
  expect(screen.queryByRole('button', { name: 'OK' })).toBeNull();
});

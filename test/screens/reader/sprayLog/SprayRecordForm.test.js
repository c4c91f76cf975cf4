import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createBundle } from '../../../fixtures/bundle';
import {
  createBlock,
  createGroups,
  createLog,
  createProductRecord,
  createRecord,
} from '../../../fixtures/sprayLog';
import { press, renderApp, selectPest } from '../../../support/renderApp';
import {
  enterText,
  expectText,
  installSprayClock,
  openSprayLog,
} from '../../../support/sprayLog';
import { launchStore } from '../../../support/store';

installSprayClock();

const addProduct = async (name, buttonName = 'Add a product') => {
  await press(buttonName);
  await press(name, 'radio');
};

const openNewRecord = async (productName, log = createLog([])) => {
  const device = await openSprayLog(log);
  await press('Record a spray');
  await addProduct(productName);
  return device;
};

const pickTime = async (fieldName, time) => {
  await press(fieldName);
  fireEvent(screen.getByTestId('date-time-picker'), 'change', new Date(time));
  if (Platform.OS === 'ios') {
    await press('Done');
  }
};

const saveSpray = async () => {
  await press('Save spray');
  await expectText('Spray saved');
};

const readStoredRecords = async device =>
  (await launchStore(device)).getState().sprayLog.records;

test('a first spray from a product needs only a block name', async () => {
  const { device } = await renderApp({ bundle: createBundle() });
  await selectPest('Peach', 'Diseases', 'Brown rot');
  await press('Trade Names');
  await press(/Captan 80 WDG/);
  await press('Record a spray');
  await enterText('Block name', ' North block ');
  await saveSpray();

  expect(screen.getByRole('heading', { name: 'North block' })).toBeTruthy();
  expect(screen.getAllByText('Thu, Jun 11, 2026 3:00 PM')).toHaveLength(2);
  const { products, pests } = createRecord();
  expect(await readStoredRecords(device)).toMatchObject([{ products, pests }]);
});

test('only products of the block’s crop are offered', async () => {
  await openSprayLog({
    blocks: [createBlock({ cropId: 'apple' })],
    records: [],
  });
  await press(/^North block/);
  await press('Record a spray');
  await press('Add a product');

  await expectText('Captan 50W');
  expect(screen.queryByText('Captan 80 WDG')).toBeNull();
});

test('changing the crop drops the other crop’s block', async () => {
  await openSprayLog(createLog([]));
  await press('Record a spray');
  await press('Crop: Peach');
  await press('Apple', 'radio');

  expect(screen.queryByRole('radio', { name: 'North block' })).toBeNull();
  expect(screen.getByLabelText('Block name')).toBeOnTheScreen();
});

test('with two blocks, the grower must choose one', async () => {
  const blocks = [createBlock(), createBlock({ id: 'south', name: 'South' })];
  await openNewRecord(/^Captan 80/, { blocks, records: [] });
  await press('Save spray');

  await expectText('Choose the block that was sprayed.');
});

test('a new block cannot take an existing name', async () => {
  await openNewRecord(/^Captan 80/);
  await press('New block', 'radio');
  await enterText('Block name', 'north BLOCK');
  await press('Save spray');
  await expectText('This crop already has a block with that name.');

  await press('North block', 'radio');
  await saveSpray();
});

test('a spray with no product is refused', async () => {
  await openNewRecord(/^Captan 80/);
  await press('Remove Captan 80 WDG');
  await press('Save spray');

  await expectText('Add at least one product.');
});

test('a tank mix takes the longest REI and PHI', async () => {
  await openNewRecord(/^Captan 80/);
  await addProduct(/^Phosmet/, 'Add to tank mix');
  await saveSpray();

  await expectText('Thu, Jun 11, 2026 3:00 PM');
  await expectText('Wed, Jun 24, 2026 3:00 PM');
});

test('removing a product keeps the rate typed for the next one', async () => {
  const device = await openNewRecord(/^Captan 80/);
  await addProduct(/^Phosmet/, 'Add to tank mix');
  fireEvent.changeText(screen.getAllByLabelText('Rate per acre')[1], '3 lb');
  await press('Remove Captan 80 WDG');
  await saveSpray();

  expect(await readStoredRecords(device)).toMatchObject([
    { products: [{ name: 'Phosmet 70 W', rate: '3 lb' }] },
  ]);
});

test('a past spray that ran past midnight counts from its end', async () => {
  await openNewRecord(/^Phosmet/);
  await pickTime(/^Date:/, '2026-06-01T12:00-04:00');
  await pickTime(/^Start:/, '2026-06-01T22:00-04:00');
  await pickTime(/^End:/, '2026-06-01T01:30-04:00');
  await expectText('Runs past midnight and ends on Jun 2, 2026.');
  await saveSpray();

  await expectText('Clear to enter');
  await expectText('Tue, Jun 16, 2026 1:30 AM');
});

test('an unknown PHI stays unknown until it is entered from the label', async () => {
  await openNewRecord(/^Captan 4L/);
  await saveSpray();
  await expectText('Check the label before harvest');

  await press(/^Enter the PHI from the label/);
  await enterText('PHI from the label, in days', '1,5');
  await press('Save spray');

  await expectText('Fri, Jun 12, 2026 3:00 AM');
});

test('the form lists the PHI before the REI, as the tables do', async () => {
  await openNewRecord(/^Captan 4L/);
  const labels = await screen.findAllByText(/\((PHI|REI)\)$/);
  expect(labels.map(label => label.props.children)).toEqual([
    'Pre-harvest (PHI)',
    'Restricted entry (REI)',
  ]);
});

test.each(['soon', '-1', '1000'])('a PHI of %j is refused', async text => {
  const device = await openNewRecord(/^Captan 4L/);
  await enterText('PHI from the label, in days', text);
  await press('Save spray');

  await expectText('Not saved yet. Fix the marked fields.');
  expect(await readStoredRecords(device)).toEqual([]);
});

test('a product that the guide lacks is never clear without its label', async () => {
  await openSprayLog(createLog([]));
  await press('Record a spray');
  await press('Add a product');
  await press('Product not in the guide');
  await enterText('Product name', 'Foliar calcium');
  await saveSpray();

  await expectText('Foliar calcium');
  await expectText('Keep out: check the label');
});

test('a repeated group warns before saving and does not block', async () => {
  const lastSpray = createProductRecord(
    { groups: createGroups('FRAC', '3') },
    { endedAt: '2026-06-01T12:00Z' },
  );
  const device = await openNewRecord(/^Propiconazole/, createLog([lastSpray]));
  await press('Save spray');
  await expectText(/repeats FRAC 3 from this block’s spray on Jun 1, 2026/);
  expect(await readStoredRecords(device)).toHaveLength(1);

  await press('Save anyway');
  await expectText('Spray saved');
  expect(await readStoredRecords(device)).toHaveLength(2);
});

test('an edit keeps the record’s copy of a product that has changed', async () => {
  const record = createProductRecord({ name: 'Former name', phiDays: 9 });
  const device = await openSprayLog(createLog([record]));
  await press('History', 'tab');
  await press(/Former name/);
  await enterText('Notes', 'Calm');
  await saveSpray();

  expect(await readStoredRecords(device)).toEqual([
    { ...record, notes: 'Calm', updatedAt: expect.any(String) },
  ]);
});

test('leaving asks before typed text is discarded', async () => {
  await openNewRecord(/^Captan 80/);
  await enterText('Notes', 'Calm');
  await press('Back');
  await press('Keep editing');

  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Calm');
});

test('full storage shows the failure and keeps the spray', async () => {
  const device = await openNewRecord(/^Captan 80/);
  device.storage.setMany.mockRejectedValue(new Error('SQLITE_FULL'));
  await press('Save spray');

  await expectText(/not saved on this phone/);
  await expectText('Keep out until');
  expect(screen.queryByText('Spray saved')).toBeNull();
});

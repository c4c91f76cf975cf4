import { act, screen } from '@testing-library/react-native';
import { createFakeDevice } from '../../../fakes/device';
import { createBundle } from '../../../fixtures/bundle';
import {
  createBlock,
  createLog,
  createLongerReiBundle,
  createProductRecord,
  createRecord,
} from '../../../fixtures/sprayLog';
import { press, renderApp } from '../../../support/renderApp';
import {
  enterText,
  expectText,
  installSprayClock,
  openSprayLog,
} from '../../../support/sprayLog';
import { storeState } from '../../../support/store';

installSprayClock();

const openBlock = async (...args) => {
  await openSprayLog(...args);
  await press(/^North block/);
};

test('a block’s status is read out with its times', async () => {
  await openSprayLog(createLog());

  expect(
    screen.getByRole('button', {
      name: 'North block. Peach. Keep out until Thu, Jun 11, 2026 3:00 PM. Harvest after Thu, Jun 11, 2026 3:00 PM. Sprayed Jun 10, 2026',
    }),
  ).toBeOnTheScreen();
});

test('a block becomes clear while the screen is open', async () => {
  const endedAt = '2026-06-09T15:01:00-04:00';
  await openSprayLog(createLog([createRecord({ endedAt })]));
  await expectText('Keep out until');

  await act(() => jest.advanceTimersByTimeAsync(120_000));

  await expectText('Clear to enter');
});

test('a block that is closed to entry comes first', async () => {
  const blocks = [
    createBlock({ id: 'east', name: 'East block' }),
    createBlock(),
  ];
  await openSprayLog({ blocks, records: [createRecord()] });

  expect(screen.getAllByText(/ block$/)[0]).toHaveTextContent('North block');
});

test('a block says that an update lengthened its wait', async () => {
  await openBlock(createLog(), createLongerReiBundle());

  await expectText(/lengthened the REI from 24 hours to 72 hours/);
  expect(screen.getAllByText('Sat, Jun 13, 2026 3:00 PM')).toHaveLength(2);
});

test('a block shows the note that keeps it from being clear', async () => {
  const record = createProductRecord(
    { reiNote: '72 hours for thinning' },
    { endedAt: '2025-06-10T12:00Z' },
  );
  await openBlock(createLog([record]));

  await expectText('Keep out: check the label');
  await expectText(/72 hours for thinning/);
});

test('a long history renders only its first rows', async () => {
  const records = Array.from({ length: 500 }, (_, index) =>
    createRecord({ id: `record-${index}` }),
  );
  await openSprayLog(createLog(records));
  await press('History', 'tab');

  expect(screen.getAllByText('Captan 80 WDG').length).toBeLessThan(50);
});

test('a deleted record comes back with Undo', async () => {
  await openBlock(createLog());
  await press(/Captan 80 WDG/);
  await press('Delete spray');
  await expectText('No sprays recorded');

  await press('Undo');

  await expectText('Keep out until');
});

test('a block can be renamed', async () => {
  await openBlock(createLog());
  await press('Edit block');
  await enterText('Block name', 'Creek');
  await press('Save');

  expect(await screen.findByRole('heading', { name: 'Creek' })).toBeTruthy();
});

test('a deleted block comes back with its records on Undo', async () => {
  await openBlock(createLog());
  await press('Edit block');
  await press('Delete block');
  await press('Delete');
  await expectText('0 sprays');

  await press('Undo');

  await expectText('Keep out until');
});

test('an unreadable log offers a retry instead of looking empty', async () => {
  const device = createFakeDevice();
  await storeState(device, 'sprayLog', createLog());
  const { rows } = device.storage;
  const chunk = rows.get('sprayLog:0');
  rows.delete('sprayLog:0');
  await renderApp({ bundle: createBundle(), device });
  await press('Spray log');
  await expectText('Could not open your saved work');

  rows.set('sprayLog:0', chunk);
  await press('Retry');

  await expectText('North block');
});

test('without a catalog, the form says how to get one', async () => {
  await openSprayLog(null, null);
  await press('Record a spray');

  await expectText('No crops yet');
});

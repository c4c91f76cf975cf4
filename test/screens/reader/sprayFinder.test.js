import { fireEvent, screen, within } from '@testing-library/react-native';
import { createFakeDevice } from '../../fakes/device';
import { createBundle } from '../../fixtures/bundle';
import {
  createBlock,
  createGroups,
  createProductRecord,
} from '../../fixtures/sprayLog';
import { press, renderApp, selectPest } from '../../support/renderApp';
import { storeState } from '../../support/store';

const openFinder = async ({ bundle = createBundle(), records } = {}) => {
  const device = createFakeDevice();
  if (records) {
    await storeState(device, 'sprayLog', {
      blocks: [
        createBlock(),
        createBlock({ id: 'south', name: 'South block' }),
      ],
      records,
    });
  }
  await renderApp({ bundle, device });
  await selectPest('Peach', 'Diseases', 'Brown rot');
  await press('What can I spray?');
};

const getCard = index => screen.getAllByTestId('candidate')[index];

const getListSizes = () =>
  [/^Fits/, /^Check the label/, /^Ruled out/].map(name =>
    Number(
      within(screen.getByRole('tab', { name })).getByText(/^\d+$/).props
        .children,
    ),
  );

const typeDayCount = text =>
  fireEvent.changeText(screen.getByLabelText('Days until harvest'), text);

const createBundleWithFirstProduct = fields => {
  const bundle = createBundle();
  Object.assign(bundle.tradeProducts[0], fields);
  return bundle;
};

const GROUP_3_RECORD = createProductRecord({
  groups: createGroups('FRAC', '3'),
});

describe('days until harvest', () => {
  test('starts at today, and shows the REI as the wait before harvest', async () => {
    await openFinder();
    expect(screen.getByDisplayValue('Today')).toBeOnTheScreen();
    expect(getCard(0)).toHaveTextContent(
      /Propiconazole.*Harvest after12 hours/,
    );
  });

  test('rules out a 24-hour REI today, in plain words', async () => {
    await openFinder();
    await press(/^Ruled out/, 'tab');
    expect(getCard(0)).toHaveTextContent(
      /Captan.*Keeps pickers out for 24 hours/,
    );
  });

  test('one more day lets that product fit', async () => {
    await openFinder();
    await press('One day more');
    expect(getListSizes()).toEqual([3, 0, 0]);
  });

  test('rounds a fraction down when it is typed key by key', async () => {
    await openFinder();
    for (const key of '1.5') {
      const input = screen.getByLabelText('Days until harvest');
      typeDayCount(input.props.value.replace('Today', '') + key);
    }
    fireEvent(screen.getByLabelText('Days until harvest'), 'blur');
    expect(screen.getByDisplayValue('1')).toBeOnTheScreen();
  });

  test.each(['-1', '1000', 'x'])('refuses "%s"', async text => {
    await openFinder();
    typeDayCount('1');
    typeDayCount(text);
    expect(screen.getByDisplayValue('1')).toBeOnTheScreen();
  });
});

describe('notes and unknown intervals', () => {
  test('an unknown PHI shows no wait before harvest', async () => {
    await openFinder({
      bundle: createBundleWithFirstProduct({ phiDays: null }),
    });
    await press(/^Check the label/, 'tab');
    expect(getCard(0)).toHaveTextContent(
      /No pre-harvest interval is listed.*Harvest afterSee label/,
    );
  });

  test('an unknown REI qualifies the wait before harvest', async () => {
    await openFinder({
      bundle: createBundleWithFirstProduct({ reiHours: null }),
    });
    await press(/^Check the label/, 'tab');
    expect(getCard(0)).toHaveTextContent(
      /Harvest after0 daysor re-entry, if later/,
    );
  });

  test("a reason that quotes a number shows the number's note", async () => {
    const fields = { phiDays: 7, phiNote: '14 at the high rate' };
    await openFinder({ bundle: createBundleWithFirstProduct(fields) });
    await press(/^Ruled out/, 'tab');
    expect(getCard(0)).toHaveTextContent(
      /Needs 7 days before harvest \(14 at the high rate\)/,
    );
  });
});

describe('filters', () => {
  test('Organic only leaves the organic product', async () => {
    await openFinder();
    await press('Organic only', 'checkbox');
    expect(getListSizes()).toEqual([1, 0, 2]);
    expect(getCard(0)).toHaveTextContent(/Bacillus WP/);
  });

  test('In bloom lets no unknown bee toxicity fit', async () => {
    await openFinder();
    await press('In bloom', 'checkbox');
    expect(getListSizes()).toEqual([0, 2, 1]);
    expect(screen.getByText(/^No product fits/)).toBeOnTheScreen();
  });

  test('an early re-entry rules out a longer REI', async () => {
    await openFinder();
    await press('Re-entry');
    await press('In 4 hours', 'radio');
    expect(getListSizes()).toEqual([0, 0, 3]);
  });

  test('a pest of the other kind adds its products', async () => {
    await openFinder();
    typeDayCount('14');
    await press('Add pest');
    await press(/Plum curculio/, 'checkbox');
    await press('Done');
    expect(getListSizes()).toEqual([4, 0, 0]);
    expect(getCard(1)).toHaveTextContent(/Phosmet.*Covers 1 of 2 pests/);
  });

  test('the only pest cannot be removed', async () => {
    await openFinder();
    await press('Add pest');
    await press(/Brown rot/, 'checkbox');
    expect(screen.getByRole('checkbox', { name: /Brown rot/ })).toBeChecked();
  });
});

test("shows the chosen block's running waits", async () => {
  const endedAt = new Date().toISOString();
  await openFinder({ records: [{ ...GROUP_3_RECORD, endedAt }] });
  expect(screen.getByText('Keep out until')).toBeOnTheScreen();
});

test('does not call a block clear, since a new spray would end that', async () => {
  const endedAt = '2020-06-10T15:00:00-04:00';
  await openFinder({ records: [{ ...GROUP_3_RECORD, endedAt }] });
  expect(screen.getByRole('button', { name: 'North block' })).toBeOnTheScreen();
  expect(screen.queryByText(/^Clear to/)).toBeNull();
});

describe('groups used last', () => {
  test('come from the block that was sprayed last', async () => {
    await openFinder({ records: [GROUP_3_RECORD] });
    expect(
      screen.getByRole('button', { name: 'North block' }),
    ).toBeOnTheScreen();
    await press(/^Ruled out/, 'tab');
    expect(getCard(0)).toHaveTextContent(/Group 3 again/);
  });

  test('ignore a later spray of the other kind', async () => {
    const insectRecord = createProductRecord(
      { groups: createGroups('IRAC', '1B'), kinds: ['insect'] },
      { id: 'later', endedAt: '2026-06-12T15:00:00-04:00', pests: [] },
    );
    await openFinder({ records: [GROUP_3_RECORD, insectRecord] });
    expect(screen.getByText('Last used: group 3')).toBeOnTheScreen();
  });

  test('follow the chosen block', async () => {
    await openFinder({ records: [GROUP_3_RECORD] });
    await press('North block');
    await press('South block', 'radio');
    expect(getListSizes()).toEqual([2, 0, 1]);
  });

  test('can be edited', async () => {
    await openFinder({ records: [GROUP_3_RECORD] });
    await press('Last used: group 3');
    await press(/FRAC M4/, 'checkbox');
    await press(/FRAC 3/, 'checkbox');
    await press('Done');
    expect(screen.getByText('Last used: group M4')).toBeOnTheScreen();
  });

  test('let nothing be called a rotation after an unknown group', async () => {
    const record = createProductRecord({ groups: [], hasUnknownGroup: true });
    await openFinder({ records: [record] });
    expect(getListSizes()).toEqual([0, 2, 1]);
  });
});

test("a product opens its sheet, with the crop's directions", async () => {
  await openFinder();
  fireEvent.press(getCard(0));
  expect(await screen.findByText('Directions for Peach')).toBeOnTheScreen();
});

test('a pest with no products says so', async () => {
  await openFinder({ bundle: createBundle({ productTargets: [] }) });
  expect(screen.getByText('No registered products listed')).toBeOnTheScreen();
});

test('a growth-stage PHI is not worded as a time to harvest', async () => {
  await openFinder({
    bundle: createBundleWithFirstProduct({
      phiDays: null,
      phiNote: 'Until shuck split',
    }),
  });
  await press(/^Check the label/, 'tab');

  expect(getCard(0)).toHaveTextContent(/Pre-harvest \(PHI\)Until shuck split/);
});

import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { EMPTY_BUNDLE } from '../../../src/domain/bundleTables';
import { createBundle } from '../../fixtures/bundle';
import { press, renderApp, selectPest } from '../../support/renderApp';

const openTable = async (
  title,
  { pestName = 'Brown rot', bundle = createBundle() } = {},
) => {
  const app = await renderApp({ bundle });
  await selectPest('Peach', 'Diseases', pestName);
  await press(title);
  return app;
};

const getRowLabels = () =>
  screen.getAllByTestId('table-row').map(row => row.props.accessibilityLabel);

const getColumnValues = title =>
  getRowLabels().map(label => label.match(`${title}: ([^,]+)`)[1]);

/** Returns the fixture with `fields` changed in the row `id` of `table`. */
const changeRow = (table, id, fields) =>
  createBundle({
    [table]: createBundle()[table].map(row =>
      row.id === id ? { ...row, ...fields } : row,
    ),
  });

/** Publishes `bundle` as version 2, and makes the app sync. */
const installUpdate = ({ api, device }, bundle) => {
  api.publishBundle({
    ...bundle,
    version: 2,
    publishedAt: '2026-04-01T00:00:00Z',
  });
  act(() => device.network.setOnline(false));
  act(() => device.network.setOnline(true));
};

test('acceptance check 6: Efficacy sorts 2, 4, unrated, and then 4, 2, unrated', async () => {
  await openTable('Active Ingredients');
  await press(/^Sort by Efficacy/);
  expect(getColumnValues('Efficacy')).toEqual([
    'Fair',
    'Excellent',
    'Not rated',
  ]);
  await press(/^Sort by Efficacy/);
  expect(getColumnValues('Efficacy')).toEqual([
    'Excellent',
    'Fair',
    'Not rated',
  ]);
});

test('a third tap on a header restores the default order', async () => {
  await openTable('Active Ingredients');
  const defaultLabels = getRowLabels();
  await press('Sort by Efficacy');
  await press('Sort by Efficacy, now ascending');
  await press('Sort by Efficacy, now descending');
  expect(getRowLabels()).toEqual(defaultLabels);
});

test('acceptance check 7: an ingredient lists only the products that contain it', async () => {
  await openTable('Active Ingredients');
  await press(/^Ingredient: Captan/);
  expect(getColumnValues('Product')).toEqual(['Captan 80 WDG', 'Captan 4L']);
});

test('acceptance check 8: Trade Names shows two conventional products and one organic', async () => {
  await openTable('Trade Names');
  expect(
    screen.getByRole('button', { name: 'Conventional, 2' }),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Organic, 1' })).toBeOnTheScreen();
  expect(getColumnValues('Product')).toEqual([
    'Captan 80 WDG',
    'Propiconazole 3.6 EC',
    'Bacillus WP',
  ]);
});

test('acceptance check 9: the dropdown reloads Trade Names in place', async () => {
  await openTable('Trade Names');
  await press(/^Choose a pest/);
  await press('Peach scab', 'radio');
  expect(getColumnValues('Product')).toEqual(['Captan 4L']);
});

test('the dropdown lists only pests of the same crop and kind', async () => {
  await openTable('Trade Names');
  await press(/^Choose a pest/);
  const names = screen
    .getAllByRole('radio')
    .map(row => within(row).getByText(/\w/).props.children);
  expect(names).toEqual(['Brown rot', 'Peach scab']);
});

test('a section with no products says so', async () => {
  await openTable('Trade Names', { pestName: 'Peach scab' });
  expect(screen.getByText('No registered products listed')).toBeOnTheScreen();
});

test('a collapsed section hides its rows', async () => {
  await openTable('Trade Names');
  await press('Conventional, 2');
  expect(getColumnValues('Product')).toEqual(['Bacillus WP']);
});

test('an unknown PHI shows "See label"', async () => {
  await openTable('Trade Names', { pestName: 'Peach scab' });
  expect(
    within(screen.getByTestId('table-row')).getByText('See label'),
  ).toBeOnTheScreen();
});

test('a note shows with its number', async () => {
  const bundle = changeRow('tradeProducts', 'captan-4l', {
    reiNote: '72 hours for hand thinning',
  });
  await openTable('Trade Names', { pestName: 'Peach scab', bundle });
  expect(screen.getByTestId('table-row')).toHaveTextContent(
    /1272 hours for hand thinning/,
  );
});

test('a rating of 0 shows a dash', async () => {
  const efficacies = [
    { pestId: 'peach-scab', ingredientId: 'captan', rating: 0 },
  ];
  await openTable('Active Ingredients', {
    pestName: 'Peach scab',
    bundle: createBundle({ efficacies }),
  });
  expect(screen.getByLabelText('Not effective')).toHaveTextContent('–');
});

test('an ingredient with several groups is striped', async () => {
  await openTable('Active Ingredients', {
    bundle: changeRow('activeIngredients', 'captan', { groupCode: '3+M4' }),
  });
  expect(screen.getAllByTestId('group-stripes')).toHaveLength(1);
});

test('a pest with no ingredients says so', async () => {
  await openTable('Active Ingredients', {
    pestName: 'Peach scab',
    bundle: createBundle({ productTargets: [] }),
  });
  expect(screen.getByText('No active ingredients listed')).toBeOnTheScreen();
});

test("a product's sheet shows an unknown bee toxicity as unknown", async () => {
  await openTable('Trade Names');
  await press(/^Product: Captan 80 WDG/);
  expect(screen.getByText('Unknown')).toBeOnTheScreen();
});

test('the app steps back and says so when an update removes the crop', async () => {
  const app = await openTable('Trade Names');
  const [, apple] = createBundle().crops;
  installUpdate(app, { ...EMPTY_BUNDLE, crops: [apple] });
  expect(
    await screen.findByText('An update removed that crop from the guide.'),
  ).toBeOnTheScreen();
  expect(
    await screen.findByText('Which crop are you working on?'),
  ).toBeOnTheScreen();
});

test('a rate of only spaces reads "See label" and sorts last', async () => {
  await openTable('Trade Names', {
    bundle: changeRow('tradeProducts', 'captan-wdg', { rateText: '  ' }),
  });
  fireEvent.press(screen.getAllByRole('button', { name: /^Sort by Rate/ })[0]);
  expect(getColumnValues('Rate/Acre')).toEqual(['2 lb', 'See label', '2 lb']);
});

test("a product's sheet closes when an update moves it to another crop", async () => {
  const app = await openTable('Trade Names');
  await press(/^Product: Captan 80 WDG/);
  installUpdate(app, {
    ...changeRow('tradeProducts', 'captan-wdg', { cropId: 'apple' }),
    productTargets: [{ productId: 'captan-wdg', pestId: 'bitter-rot' }],
  });
  expect(
    await screen.findByText('An update removed that product from this crop.'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Directions for Peach')).toBeNull();
});

import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { createBundle, createProduct } from '../../fixtures/bundle';
import { press, renderApp } from '../../support/renderApp';

const typeQuery = async query =>
  fireEvent.changeText(await screen.findByRole('searchbox'), query);

const search = async (query, bundle = createBundle()) => {
  const app = await renderApp({ bundle });
  await press('Search');
  await typeQuery(query);
  return app;
};

const findFirstResult = async () =>
  (await screen.findAllByTestId('search-result'))[0];

const createTwoCropBundle = () => {
  const bundle = createBundle();
  bundle.tradeProducts.push(
    createProduct({
      id: 'phosmet-apple',
      name: 'Phosmet 70 W',
      cropId: 'apple',
      phiDays: 7,
    }),
  );
  bundle.productTargets.push({
    productId: 'phosmet-apple',
    pestId: 'bitter-rot',
  });
  return bundle;
};

test('a symptom shows its pest, crop and sentence, and opens the pest', async () => {
  await search('dark freckle');
  const result = await findFirstResult();
  expect(result).toHaveTextContent(
    /Peach scabPeachDark freckles near the stem end/,
  );
  fireEvent.press(result);
  expect(await screen.findByRole('tab', { name: 'Summary' })).toBeOnTheScreen();
});

test('the crop that search was opened from ranks first', async () => {
  await renderApp({ bundle: createBundle() });
  await press(/^Apple,/);
  await press('Search');
  await typeQuery('rot');
  expect(await findFirstResult()).toHaveTextContent(/Bitter rotApple/);
});

test("a product shows each crop's own directions and pests", async () => {
  await search('phosmet 70', createTwoCropBundle());
  fireEvent.press(await findFirstResult());
  const [peach, apple] = await screen.findAllByTestId('listing-card');
  expect(peach).toHaveTextContent(/Peach.*Harvest after14 days.*Plum curculio/);
  expect(apple).toHaveTextContent(/Apple.*Harvest after7 days.*Bitter rot/);
});

test("Details opens the product sheet for that card's crop", async () => {
  await search('phosmet 70', createTwoCropBundle());
  fireEvent.press(await findFirstResult());
  await press('Details for Apple');
  expect(await screen.findByText('Directions for Apple')).toBeOnTheScreen();
});

test("an ingredient leads to a pest's products that contain it", async () => {
  await search('captan');
  fireEvent.press(await findFirstResult());
  const [, apple] = await screen.findAllByTestId('listing-card');
  fireEvent.press(within(apple).getByRole('button', { name: /Bitter rot/ }));
  expect(await screen.findByText('Captan 50W')).toBeOnTheScreen();
});

test("a group's name leads to its ingredients", async () => {
  await search('phthalimides');
  await press(/Phthalimides/);
  expect(screen.getByDisplayValue('FRAC M4')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Captan/ })).toBeOnTheScreen();
});

test('an example fills the search box', async () => {
  await search('');
  await press(/An insect or disease/);
  expect(await findFirstResult()).toHaveTextContent(/Brown rot/);
});

test('a query with no match says so', async () => {
  await search('xyzzy');
  expect(
    await screen.findByText('Nothing found for “xyzzy”'),
  ).toBeOnTheScreen();
});

test("a product's long list of pests expands", async () => {
  const bundle = createBundle();
  for (const id of ['Mite', 'Moth', 'Scale', 'Thrips']) {
    bundle.pests.push({ id, name: id, cropId: 'peach', kind: 'insect' });
    bundle.productTargets.push({ productId: 'phosmet-w', pestId: id });
  }
  await search('phosmet 70', bundle);
  fireEvent.press(await findFirstResult());
  await press('2 more');
  expect(screen.getByRole('button', { name: 'Thrips' })).toBeOnTheScreen();
});

test('results follow an update that arrives during a search', async () => {
  const { api, device } = await search('anthracnose');
  await screen.findByText('Nothing found for “anthracnose”');
  const bundle = createBundle({ version: 2 });
  bundle.pests[3].name = 'Anthracnose';
  api.publishBundle(bundle);
  act(() => device.network.setOnline(false));
  act(() => device.network.setOnline(true));
  expect(await findFirstResult()).toHaveTextContent(/AnthracnoseApple/);
});

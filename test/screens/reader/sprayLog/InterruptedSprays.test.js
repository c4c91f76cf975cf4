import { act, screen } from '@testing-library/react-native';
import { createLog } from '../../../fixtures/sprayLog';
import { launchApp, press } from '../../../support/renderApp';
import {
  enterText,
  expectText,
  installSprayClock,
  openSprayLog,
} from '../../../support/sprayLog';
import { launchStore, storeState } from '../../../support/store';

installSprayClock();

const NOTICE = 'A spray was not saved';

let device;

const finishWrites = () => act(() => jest.advanceTimersByTimeAsync(1000));

const relaunchApp = async () => {
  await finishWrites();
  screen.unmount();
  await launchApp(device);
};

beforeEach(async () => {
  device = await openSprayLog(createLog([]));
  await press('Record a spray');
  await press('Add a product');
  await press(/^Captan 80 WDG/, 'radio');
  await enterText('Notes', 'Light wind');
});

test('a spray can be continued and saved after the app is killed', async () => {
  await relaunchApp();
  await press('Continue');
  await press('Save spray');
  await expectText('Spray saved');

  expect((await launchStore(device)).getState().sprayLog.records).toMatchObject(
    [
      {
        blockId: 'north',
        notes: 'Light wind',
        products: [{ name: 'Captan 80 WDG' }],
      },
    ],
  );
});

test('a saved spray is not offered again', async () => {
  await press('Save spray');
  await expectText('Spray saved');
  await relaunchApp();

  expect(screen.queryByText(NOTICE)).toBeNull();
});

test('a discarded spray is not offered again', async () => {
  await relaunchApp();
  await press('Continue');
  await press('Back');
  await press('Discard');
  await relaunchApp();

  expect(screen.queryByText(NOTICE)).toBeNull();
});

test('a continued spray asks for a block if its own was deleted', async () => {
  await finishWrites();
  await storeState(device, 'sprayLog', { blocks: [], records: [] });
  await relaunchApp();
  await press('Continue');

  expect(await screen.findByLabelText('Block name')).toBeOnTheScreen();
});

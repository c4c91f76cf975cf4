import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeDevice } from '../fakes/device';
import { createBundle } from '../fixtures/bundle';
import { press, renderApp } from './renderApp';
import { storeState } from './store';

/** Runs each test of the file in the minute before 3 pm on June 10, when the record fixture ends. */
export const installSprayClock = () => {
  beforeEach(() =>
    jest.useFakeTimers({ now: Date.parse('2026-06-10T14:59:01-04:00') }),
  );
  afterEach(() => jest.useRealTimers());
};

/** Launches the app with `log` stored, and opens the spray log. */
export const openSprayLog = async (log, bundle = createBundle()) => {
  const device = createFakeDevice();
  if (log) {
    await storeState(device, 'sprayLog', log);
  }
  await renderApp({ bundle, device });
  await press('Spray log');
  return device;
};

export const enterText = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

export const expectText = async text =>
  expect(await screen.findByText(text)).toBeOnTheScreen();

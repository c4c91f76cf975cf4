import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import App from '../../App';
import { FAKE_API_URL, installFakeApi } from '../fakes/api';
import { createFakeDevice } from '../fakes/device';
import { storeBundle } from './store';

/** Starts the whole app on `device` and waits for the crop picker's first frame. */
export const startApp = async (device, apiUrl = FAKE_API_URL) => {
  render(<App apiUrl={apiUrl} device={device} />);
  await screen.findByRole('heading', { name: 'Petalfall' });
};

/** Starts the app and waits until it has read every stored value. */
export const launchApp = async (device, apiUrl) => {
  await startApp(device, apiUrl);
  await waitFor(() => {
    // Crops without the status line are those of the stored crop list.
    if (screen.queryAllByTestId('crop-card').length > 0) {
      screen.getByTestId('update-status');
    }
  });
};

/** Launches the app with `bundle`, if given, both stored and published. */
export const renderApp = async ({
  bundle,
  device = createFakeDevice(),
} = {}) => {
  const api = installFakeApi(device);
  if (bundle) {
    await storeBundle(device, bundle);
    api.publishBundle(bundle);
  }
  await launchApp(device);
  return { api, device };
};

/** Presses the control with `role` whose name equals, or matches, `name`. */
export const press = async (name, role = 'button') => {
  fireEvent.press(await screen.findByRole(role, { name }));
};

/** From the crop picker, selects a pest on the main screen. */
export const selectPest = async (cropName, kindLabel, pestName) => {
  await press(new RegExp(`^${cropName},`));
  await press(kindLabel, 'tab');
  await press(pestName, 'radio');
};

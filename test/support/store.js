import { createServices } from '../../src/services';
import { createStateStorage } from '../../src/services/storage/stateStorage';
import { createAppStore } from '../../src/store';
import { FAKE_API_URL, createManifest } from '../fakes/api';

/** Puts `state` in the device's storage, as an earlier launch would have. */
export const storeState = (device, key, state) =>
  createStateStorage(device.storage, jest.fn()).replaceItem(key, state);

export const storeBundle = (device, bundle) =>
  storeState(device, 'bundle', {
    content: bundle,
    manifest: createManifest(bundle),
    etag: null,
  });

/** Starts the app's store on `device`, without screens, and waits for stored state. */
export const launchStore = async (device, apiUrl = FAKE_API_URL) => {
  const services = createServices({ apiUrl, device });
  const { store, persistor, readLargeValues } = createAppStore(services);
  readLargeValues();
  await new Promise(resolve =>
    persistor.subscribe(() => persistor.getState().bootstrapped && resolve()),
  );
  await persistor.flush();
  return { ...store, services };
};

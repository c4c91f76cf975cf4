import { fetchVersions } from '../../src/services/api/editor';
import {
  editorLocked,
  runWithToken,
  selectIsEditorUnlocked,
  unlockEditor,
} from '../../src/store/editorSession';
import { flushStorage } from '../../src/store/persistence';
import { FAKE_PASSPHRASE } from '../fakes/editorApi';
import { launchEditorStore } from '../support/editorStore';
import { launchStore } from '../support/store';

let api, device, server, store;

beforeEach(async () => {
  ({ api, device, server, store } = await launchEditorStore());
});

const unlock = () => store.dispatch(unlockEditor(FAKE_PASSPHRASE));

const restart = async () => {
  await store.dispatch(flushStorage('editorSession'));
  store = await launchStore(device);
};

const listVersions = askForPassphrase =>
  store.dispatch(
    runWithToken(
      headers => fetchVersions(store.services, headers),
      askForPassphrase,
    ),
  );

test('neither the passphrase nor the token is stored', async () => {
  await unlock();
  await restart();
  const storedText = [...device.storage.rows.values()].join();
  expect(storedText).not.toContain(FAKE_PASSPHRASE);
  expect(storedText).not.toContain(server.token);
  expect(selectIsEditorUnlocked(store.getState())).toBe(true);
});

test('a locked editor stays locked after a restart', async () => {
  await unlock();
  store.dispatch(editorLocked());
  await restart();
  expect(selectIsEditorUnlocked(store.getState())).toBe(false);
});

test("a captive portal's page does not unlock the editor", async () => {
  api.routes['POST /sessions'] = () => new Response('<html>Sign in</html>');
  await expect(unlock()).rejects.toMatchObject({ kind: 'response' });
  expect(selectIsEditorUnlocked(store.getState())).toBe(false);
});

test('a passphrase that no header can carry is a wrong one', async () => {
  await expect(store.dispatch(unlockEditor('ñandú'))).rejects.toMatchObject({
    status: 401,
  });
});

test('an expired token asks for the passphrase once, and retries', async () => {
  await unlock();
  server.token = 'second-token';
  const askForPassphrase = jest.fn(unlock);
  await expect(listVersions(askForPassphrase)).resolves.toHaveLength(1);
  expect(askForPassphrase).toHaveBeenCalledTimes(1);
});

test('declining to give the passphrase cancels the request', async () => {
  await expect(listVersions(jest.fn())).rejects.toMatchObject({
    kind: 'canceled',
  });
  expect(api.requests).toEqual([]);
});

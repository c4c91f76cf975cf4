import { createServices } from '../../src/services';
import { FAKE_API_URL, installFakeApi } from '../fakes/api';
import { createFakeDevice } from '../fakes/device';

let api, taxonomyClient;

beforeEach(() => {
  const device = createFakeDevice();
  api = installFakeApi(device);
  ({ taxonomyClient } = createServices({ apiUrl: FAKE_API_URL, device }));
});

afterEach(() => jest.useRealTimers());

test('sends the name as one query parameter', async () => {
  api.routes['GET /taxonomy'] = request =>
    Response.json({
      matched: new URL(request.url).searchParams.get('name') === 'A & B #1',
      taxonKey: 7,
    });
  expect(await taxonomyClient.matchName('A & B #1')).toEqual({
    matched: true,
    taxonKey: 7,
  });
});

test("rejects a captive portal's page", async () => {
  api.routes['GET /taxonomy'] = () => new Response('<html></html>');
  await expect(taxonomyClient.matchName('Popillia')).rejects.toThrow(TypeError);
});

test('times out after 8 s', async () => {
  jest.useFakeTimers();
  api.routes['GET /taxonomy'] = ({ signal }) =>
    new Promise((_, reject) =>
      signal.addEventListener('abort', () => reject(signal.reason)),
    );
  const onError = jest.fn();
  taxonomyClient.matchName('Popillia').catch(onError);

  await jest.advanceTimersByTimeAsync(7_999);
  expect(onError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onError).toHaveBeenCalledWith(
    expect.objectContaining({ kind: 'timeout' }),
  );
});

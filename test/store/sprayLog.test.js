import { getBlockStatus } from '../../src/domain/sprayLog/restrictions';
import { parseBackup } from '../../src/domain/sprayLog/backup';
import { syncBundle } from '../../src/store/bundle';
import { retryStorage, selectStorageStatus } from '../../src/store/persistence';
import {
  mergeIntoLog,
  saveLogEntries,
  selectBlockRecords,
  selectCropBlocks,
  selectLastSpray,
  selectRecords,
} from '../../src/store/sprayLog';
import { installFakeApi } from '../fakes/api';
import { createFakeDevice } from '../fakes/device';
import { createFakeStorage } from '../fakes/storage';
import { createBundle } from '../fixtures/bundle';
import {
  createBlock,
  createGroups,
  createLog,
  createLongerReiBundle,
  createProductRecord,
  createRecord,
} from '../fixtures/sprayLog';
import storedLogV1 from '../fixtures/stored/spray-log-1.json';
import { launchStore, storeBundle, storeState } from '../support/store';

const NOW = Date.parse('2026-06-10T16:00:00-04:00');
const NEW_ENTRIES = {
  blocks: [createBlock({ id: 'south', name: 'South block' })],
  records: [createRecord({ id: 'new', blockId: 'south' })],
};

const createDevice = async (log = createLog()) => {
  const device = createFakeDevice();
  await storeState(device, 'sprayLog', log);
  return device;
};

const getLog = store => {
  const { blocks, records } = store.getState().sprayLog;
  return { blocks, records };
};

/** Launches on a copy of `rows`, as the app does after a kill. */
const relaunchStore = rows =>
  launchStore(createFakeDevice({ storage: createFakeStorage(new Map(rows)) }));

const createLargeLog = recordCount =>
  createLog(
    Array.from({ length: recordCount }, (_, index) =>
      createRecord({ id: `record-${index}` }),
    ),
  );

beforeEach(() => jest.spyOn(Date, 'now').mockReturnValue(NOW));
afterEach(() => jest.restoreAllMocks());

describe('format 1', () => {
  test('a stored log opens with its waits', async () => {
    const store = await relaunchStore([
      ['sprayLog', '{"chunkCount":1}'],
      ['sprayLog:0', JSON.stringify(storedLogV1)],
    ]);
    const records = selectBlockRecords(store.getState(), 'north');

    expect(getLog(store)).toEqual(storedLogV1.state);
    expect(getBlockStatus(records, NOW).harvest.until).toBe(
      Date.parse('2026-06-17T15:00:00-04:00'),
    );
  });

  test('a backup opens', () => {
    const header = { format: 'petalfall-spray-log', formatVersion: 1 };
    const text = JSON.stringify({ ...header, ...storedLogV1.state });

    expect(parseBackup(text)).toEqual(storedLogV1.state);
  });
});

describe('faults', () => {
  test('a kill at any step of a save leaves the old or the new log', async () => {
    const oldLog = createLargeLog(1000);
    const device = await createDevice(oldLog);
    const store = await launchStore(device);
    const { rows, setMany } = device.storage;
    const writeRows = setMany.getMockImplementation();
    const snapshots = [];
    setMany.mockImplementation(async entries => {
      snapshots.push(new Map(rows));
      await writeRows(entries);
      snapshots.push(new Map(rows));
    });

    await store.dispatch(saveLogEntries(NEW_ENTRIES));

    const stores = await Promise.all(snapshots.map(relaunchStore));
    expect(stores.map(getLog)).toEqual([oldLog, getLog(store)]);
  });

  test('5,000 records, above the row limit of Android, are read back', async () => {
    const device = await createDevice(createLargeLog(5000));
    const store = await launchStore(device);

    expect(await store.dispatch(saveLogEntries(NEW_ENTRIES))).toBe(true);
    expect(getLog(await launchStore(device)).records).toHaveLength(5001);
  });

  test('full storage keeps the record in memory until a retry stores it', async () => {
    const device = await createDevice();
    const store = await launchStore(device);
    const { setMany } = device.storage;
    const writeRows = setMany.getMockImplementation();
    setMany.mockRejectedValue(new Error('SQLITE_FULL'));

    expect(await store.dispatch(saveLogEntries(NEW_ENTRIES))).toBe(false);
    expect(getLog(await relaunchStore(device.storage.rows))).toEqual(
      createLog(),
    );

    setMany.mockImplementation(writeRows);
    await store.dispatch(retryStorage('sprayLog'));
    expect(getLog(await launchStore(device)).records).toHaveLength(2);
  });

  test.each([
    ['a missing chunk', ''],
    ['damaged text', '{"formatVersion":1,"sta'],
    ['a newer format', '{"formatVersion":2,"state":{}}'],
  ])('%s is never written over', async (_, chunk) => {
    const device = await createDevice();
    device.storage.rows.set('sprayLog:0', chunk);
    const store = await launchStore(device);

    expect(await store.dispatch(saveLogEntries(NEW_ENTRIES))).toBe(false);
    expect(selectStorageStatus(store.getState(), 'sprayLog')).toBe(
      'readFailed',
    );
    expect(device.storage.rows.get('sprayLog:0')).toBe(chunk);
  });

  test('a launch with nothing to revise does not write the log', async () => {
    const device = await createDevice();
    await storeBundle(device, createBundle());
    device.storage.setMany.mockClear();

    await launchStore(device);

    const rows = device.storage.setMany.mock.calls.map(([entries]) => entries);
    expect(rows.flatMap(Object.keys)).not.toContain('sprayLog');
  });
});

describe('a catalog that lengthens a running REI', () => {
  const LONGER_END = Date.parse('2026-06-13T15:00:00-04:00');
  const getEntryTime = store =>
    getBlockStatus(getLog(store).records, NOW).entry.until;

  test('still applies after the product is removed and the app restarts', async () => {
    const device = await createDevice();
    const api = installFakeApi(device);
    const store = await launchStore(device);

    api.publishBundle(createLongerReiBundle());
    await store.dispatch(syncBundle());
    api.publishBundle(
      createBundle({
        version: 3,
        tradeProducts: [],
        productIngredients: [],
        productTargets: [],
      }),
    );
    await store.dispatch(syncBundle());

    expect(store.getState().bundle.content.version).toBe(3);
    expect(getEntryTime(await launchStore(device))).toBe(LONGER_END);
  });

  test('applies at launch after a kill that followed the update', async () => {
    const device = await createDevice();
    await storeBundle(device, createLongerReiBundle());

    expect(getEntryTime(await launchStore(device))).toBe(LONGER_END);
  });

  test('applies to a restored record', async () => {
    const device = createFakeDevice();
    await storeBundle(device, createLongerReiBundle());
    const store = await launchStore(device);

    await store.dispatch(mergeIntoLog(createLog()));

    expect(getEntryTime(store)).toBe(LONGER_END);
  });
});

describe('selectors', () => {
  const groups = createGroups('FRAC', '3');
  const state = {
    sprayLog: {
      blocks: [
        createBlock({ name: 'Row 10' }),
        createBlock({ id: 'second', name: 'Row 2' }),
        createBlock({ id: 'apples', cropId: 'apple' }),
      ],
      records: [
        createProductRecord({ groups }),
        createRecord({ id: 'entered-late', endedAt: '2026-05-01T12:00Z' }),
      ],
    },
  };

  test('records are ordered by date, not by entry', () => {
    expect(selectRecords(state)[1].id).toBe('entered-late');
  });

  test('a crop has its own blocks, by name', () => {
    expect(selectCropBlocks(state, 'peach').map(({ name }) => name)).toEqual([
      'Row 2',
      'Row 10',
    ]);
  });

  test('the last spray belongs to one block', () => {
    expect(selectLastSpray(state, 'north', 'disease').groups).toEqual(groups);
    expect(selectLastSpray(state, 'second', 'disease')).toBeNull();
  });
});

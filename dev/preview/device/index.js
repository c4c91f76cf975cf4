import * as idb from 'idb-keyval';
import AudioPlayer from './AudioPlayer';
import DateTimePicker from './DateTimePicker';
import { createFileSystem } from './fileSystem';
import Image from './Image';
import Pager from './Pager';
import { createPickers } from './pickers';

const createStorage = storageName => {
  const store = idb.createStore(`${storageName}-storage`, 'rows');
  return {
    getMany: async keys => {
      const values = await idb.getMany(keys, store);
      return Object.fromEntries(keys.map((key, index) => [key, values[index]]));
    },
    setMany: rows => idb.setMany(Object.entries(rows), store),
  };
};

const network = {
  subscribe: listener => {
    const notifyListener = () => listener(navigator.onLine);
    const controller = new AbortController();
    for (const eventName of ['online', 'offline']) {
      addEventListener(eventName, notifyListener, {
        signal: controller.signal,
      });
    }
    notifyListener();
    return () => controller.abort();
  },
};

/** Returns browser stand-ins for the adapters in src/device. */
export const createBrowserDevice = async storageName => {
  const fileStore = idb.createStore(`${storageName}-files`, 'files');
  const blobs = new Map(await idb.entries(fileStore));
  const fileSystem = createFileSystem({
    blobs,
    onChange: (filePath, blob) =>
      blob ? idb.set(filePath, blob, fileStore) : idb.del(filePath, fileStore),
  });

  const shareFile = async ({ filePath }) => {
    const link = document.createElement('a');
    link.href = fileSystem.getFileUri(filePath);
    link.download = filePath.split('/').pop();
    link.click();
  };

  return {
    AudioPlayer,
    DateTimePicker,
    Image,
    Pager,
    fileSystem,
    getLanguageCodes: () => navigator.languages.map(tag => tag.split('-')[0]),
    network,
    shareFile,
    storage: createStorage(storageName),
    ...createPickers(blobs),
  };
};

import AudioPlayer from './AudioPlayer';
import DateTimePicker from './DateTimePicker';
import { fileSystem } from './fileSystem';
import Image from './Image';
import { getLanguageCodes } from './language';
import { network } from './network';
import Pager from './Pager';
import { pickDocument, pickImages } from './pickers';
import { shareFile } from './sharing';
import { storage } from './storage';
import { download, upload } from './transfers';

/** The phone's adapters, which index.js passes to `<App>`. */
export const device = {
  AudioPlayer,
  DateTimePicker,
  Image,
  Pager,
  fileSystem: { ...fileSystem, download, upload },
  getLanguageCodes,
  network,
  pickDocument,
  pickImages,
  shareFile,
  storage,
};

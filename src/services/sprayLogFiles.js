import moment from 'moment';
import { parseBackup } from '../domain/sprayLog/backup';
import { BackupError } from '../domain/sprayLog/backupSchema';

// About 70,000 records. A larger file would exhaust a phone's memory.
const MAX_BACKUP_BYTES = 50 * 1024 * 1024;
const MEDIA_TYPES = { csv: 'text/csv', json: 'application/json' };

/** Opens the share sheet with `text` as a dated "csv" or "json" file. */
export const shareLogFile = async (device, extension, text) => {
  const date = moment().format('YYYY-MM-DD');
  const filePath = `${device.fileSystem.cacheDirectory}/spray-log-${date}.${extension}`;
  await device.fileSystem.writeText(filePath, text);
  await device.shareFile({ filePath, type: MEDIA_TYPES[extension] });
};

/** Resolves with the log in the backup that the user picks, or null on cancel. */
export const pickBackup = async ({ fileSystem, pickDocument }) => {
  const file = await pickDocument({ kind: 'json' });
  if (!file) {
    return null;
  }
  try {
    if ((await fileSystem.getFileSize(file.filePath)) > MAX_BACKUP_BYTES) {
      throw new BackupError('tooLarge');
    }
    return parseBackup(await fileSystem.readText(file.filePath));
  } finally {
    await fileSystem.deleteFile(file.filePath);
  }
};

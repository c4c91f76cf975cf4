import { indexBy } from '../../utils/collections';
import { BackupError, readLog } from './backupSchema';
import { findNamesake } from './records';
import { keepRevisions } from './revisions';

const BACKUP_FORMAT = 'petalfall-spray-log';
const FORMAT_VERSION = 1;

export const createBackup = ({ blocks, records }) =>
  JSON.stringify({
    format: BACKUP_FORMAT,
    formatVersion: FORMAT_VERSION,
    blocks,
    records,
  });

const parseJson = text => {
  try {
    // `trim` also removes a byte order mark.
    return JSON.parse(text.trim());
  } catch {
    throw new BackupError(
      text.includes(BACKUP_FORMAT) ? 'invalidJson' : 'notBackup',
    );
  }
};

/** Returns the `{ blocks, records }` in a backup, or throws a `BackupError`. */
export const parseBackup = text => {
  const backup = parseJson(text);
  if (backup?.format !== BACKUP_FORMAT) {
    throw new BackupError('notBackup');
  }
  if (backup.formatVersion > FORMAT_VERSION) {
    throw new BackupError('newerFormat');
  }
  if (backup.formatVersion !== FORMAT_VERSION) {
    throw new BackupError('invalidField', 'formatVersion');
  }
  return readLog(backup);
};

const isBackupNewer = (local, backup) => backup.updatedAt > local.updatedAt;

// Two blocks with one name would show two statuses for what looks like one field.
const withUniqueName = (block, blocks) => {
  let candidate = block;
  for (let suffix = 2; findNamesake(blocks, candidate); suffix += 1) {
    candidate = { ...block, name: `${block.name} (${suffix})` };
  }
  return candidate;
};

const mergeBlocks = (localBlocks, backupBlocks) => {
  const blocksById = indexBy(localBlocks, block => block.id);
  for (const block of backupBlocks) {
    const local = blocksById.get(block.id);
    if (!local || isBackupNewer(local, block)) {
      blocksById.set(block.id, withUniqueName(block, [...blocksById.values()]));
    }
  }
  return [...blocksById.values()];
};

/**
 * Merges `backup` into `log` on id and removes nothing. Of two versions of a
 * record or block, the one edited later is kept.
 */
export const mergeLogs = (log, backup) => {
  const recordsById = indexBy(log.records, record => record.id);
  const counts = { addedCount: 0, updatedCount: 0, keptCount: 0 };
  for (const record of backup.records) {
    const local = recordsById.get(record.id);
    if (!local) {
      recordsById.set(record.id, record);
      counts.addedCount += 1;
    } else if (isBackupNewer(local, record)) {
      recordsById.set(record.id, keepRevisions(record, local));
      counts.updatedCount += 1;
    } else {
      recordsById.set(record.id, keepRevisions(local, record));
      counts.keptCount += 1;
    }
  }
  const blocks = mergeBlocks(log.blocks, backup.blocks);
  return { log: { blocks, records: [...recordsById.values()] }, counts };
};

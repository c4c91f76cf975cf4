import { readFileSync } from 'node:fs';
import { pressButton } from './page.mjs';

const STORED_LOG_URL = new URL(
  '../../fixtures/stored/spray-log-1.json',
  import.meta.url,
);

/** Three blocks whose last spray ended an hour before `SAMPLE_LOG_TIME`. */
export const SAMPLE_LOG = JSON.parse(readFileSync(STORED_LOG_URL)).state;
export const SAMPLE_LOG_TIME = new Date('2026-06-10T16:00:00-04:00');

export const formatBackup = log =>
  JSON.stringify({ format: 'petalfall-spray-log', formatVersion: 1, ...log });

/** Presses the restore button `buttonName` and picks a file that holds `text`. */
export const chooseBackup = async (page, buttonName, text) => {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, buttonName),
  ]);
  await fileChooser.setFiles({
    name: 'backup.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  });
};

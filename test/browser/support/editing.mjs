import { DEV_PASSPHRASE } from '../../../dev/apiServer.mjs';
import { pressButton } from './page.mjs';

const ENGLISH_LABELS = {
  settings: 'Settings',
  passphrase: 'Passphrase',
  unlock: 'Unlock',
  title: 'Catalog',
};

export const getTextBox = (page, name) =>
  page.getByRole('textbox', { name, exact: true });

/** From the crop picker, unlocks the editor and waits for its home screen. */
export const unlockEditor = async (page, labels = ENGLISH_LABELS) => {
  await pressButton(page, labels.settings);
  await pressButton(page, /^Editor/);
  await page
    .getByLabel(labels.passphrase, { exact: true })
    .fill(DEV_PASSPHRASE);
  await pressButton(page, labels.unlock);
  await page
    .getByRole('heading', { name: labels.title, exact: true })
    .waitFor();
};

/** Presses the button `buttonName` and picks `files` (paths or payloads). */
export const chooseFiles = async (page, buttonName, files) => {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, buttonName),
  ]);
  await fileChooser.setFiles(files);
};

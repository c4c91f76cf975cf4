import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../../hooks/useServices';
import { formatClipTime } from '../../../i18n/format';
import { storeDraftMedia } from '../../../services/draftMedia';
import { useDraftMediaReload } from './DraftMediaProvider';

const UNREADABLE_RESULT = { error: { code: 'unreadable' } };

const PICKERS = {
  image: (device, maxCount) => device.pickImages({ maxCount }),
  audio: async device =>
    [await device.pickDocument({ kind: 'audio' })].filter(Boolean),
};

/**
 * Picks files of `mediaType`, "image" or "audio". `pickMedia` resolves with the
 * `{ key, seconds }` of each accepted file, and `error` explains the others.
 */
export const useMediaPicker = mediaType => {
  const { t } = useTranslation('editor');
  const device = useDevice();
  const reloadKeys = useDraftMediaReload();
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState(null);

  const describeRefusal = ({ fileName, error: refusal }) =>
    t(`media.refusals.${refusal.code}`, {
      fileName,
      max: refusal.max,
      duration: refusal.seconds && formatClipTime(refusal.seconds),
      maxDuration: refusal.seconds && formatClipTime(refusal.max),
    });

  const storeFiles = async files => {
    const results = [];
    for (const { filePath, fileName } of files) {
      const result = await storeDraftMedia(
        device.fileSystem,
        mediaType,
        filePath,
      ).catch(() => UNREADABLE_RESULT);
      results.push({ ...result, fileName });
    }
    await reloadKeys();
    return results;
  };

  const pickMedia = async (maxCount = 1) => {
    setError(null);
    setIsBusy(true);
    try {
      const files = await PICKERS[mediaType](device, maxCount);
      // Some Android galleries ignore the selection limit.
      const results = await storeFiles(files.slice(0, maxCount));
      const refusals = results.filter(result => result.error);
      setError(refusals.map(describeRefusal).join('\n') || null);
      return results.filter(result => !result.error);
    } catch {
      setError(t('media.pickerFailed'));
      return [];
    } finally {
      setIsBusy(false);
    }
  };

  return { pickMedia, isBusy, error };
};

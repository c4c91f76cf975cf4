import { useTranslation } from 'react-i18next';

/** Returns `t` for the spray log's own keys. */
export const useSprayLogText = () =>
  useTranslation('reader', { keyPrefix: 'sprayLog' }).t;

import { useLayoutEffect } from 'react';
import { useSelector } from 'react-redux';
import { findSupportedLanguage, setLanguage } from '../i18n';
import { selectLanguage } from '../store/preferences';
import { useIsForeground } from './useIsForeground';
import { useDevice } from './useServices';

/** Applies the language chosen in Settings, or else the phone's. */
export const useAppLanguage = () => {
  const { getLanguageCodes } = useDevice();
  const chosenLanguage = useSelector(selectLanguage);
  // The phone's language can change while the app is in the background.
  const isForeground = useIsForeground();
  useLayoutEffect(() => {
    setLanguage(chosenLanguage ?? findSupportedLanguage(getLanguageCodes()));
  }, [chosenLanguage, getLanguageCodes, isForeground]);
};

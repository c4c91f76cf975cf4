import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { retryFailedWrites, selectHasWriteFailure } from '../store/persistence';
import Notice from './Notice';

/** Stays below every screen for as long as some state could not be stored. */
const SaveFailureBanner = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const hasWriteFailure = useSelector(selectHasWriteFailure);
  if (!hasWriteFailure) {
    return null;
  }
  return (
    <Notice
      tone="danger"
      message={t('storage.writeFailed')}
      actionLabel={t('actions.retry')}
      onAction={() => dispatch(retryFailedWrites())}
      style={[styles.banner, { paddingBottom: insets.bottom }]}
    />
  );
};

const styles = StyleSheet.create({ banner: { borderRadius: 0 } });

export default SaveFailureBanner;

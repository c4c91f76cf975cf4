import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { retryStorage, selectStorageStatuses } from '../store/persistence';
import Notice from './Notice';

/** Stays below every screen for as long as some state could not be stored. */
const SaveFailureBanner = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const statuses = useSelector(selectStorageStatuses);
  const failedKeys = Object.keys(statuses).filter(
    key => statuses[key] === 'writeFailed',
  );
  if (failedKeys.length === 0) {
    return null;
  }
  return (
    <Notice
      tone="danger"
      message={t('storage.writeFailed')}
      actionLabel={t('actions.retry')}
      onAction={() => failedKeys.forEach(key => dispatch(retryStorage(key)))}
      style={[styles.banner, { paddingBottom: insets.bottom }]}
    />
  );
};

const styles = StyleSheet.create({ banner: { borderRadius: 0 } });

export default SaveFailureBanner;

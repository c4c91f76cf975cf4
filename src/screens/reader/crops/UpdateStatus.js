import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import { formatShortDate } from '../../../i18n/format';
import { selectManifest, selectSyncStatus } from '../../../store/bundle';

const READY = {
  icon: 'shield-checkmark-outline',
  textKey: 'crops.status.ready',
};

const APPEARANCES = {
  downloading: {
    icon: 'cloud-download-outline',
    textKey: 'crops.status.downloading',
  },
  offline: { icon: 'cloud-offline-outline', textKey: 'crops.status.offline' },
};

const UpdateStatus = () => {
  const { t } = useTranslation('reader');
  const { publishedAt } = useSelector(selectManifest);
  const { icon, textKey } = APPEARANCES[useSelector(selectSyncStatus)] ?? READY;
  return (
    <View testID="update-status" style={styles.row}>
      <Icon name={icon} size={16} />
      <AppText variant="detail" color="textSecondary" style={styles.text}>
        {t(textKey, { date: formatShortDate(publishedAt) })}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingTop: 4,
  },
  text: { flexShrink: 1 },
});

export default UpdateStatus;

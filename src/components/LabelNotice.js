import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCatalog, useIsPreview } from '../hooks/useCatalog';
import { formatDate } from '../i18n/format';
import AppText from './AppText';
import Icon from './Icon';

/** "Always read and follow the label", with the crop's source and the publish date. */
const LabelNotice = ({ cropId, style }) => {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const citation = catalog.getCrop(cropId)?.sourceCitation;
  const publishedAt = !useIsPreview() && catalog.bundle.publishedAt;
  const lines = [
    citation && t('source', { citation }),
    publishedAt && t('publishedOn', { date: formatDate(publishedAt) }),
  ];
  return (
    <View style={[styles.notice, style]}>
      <Icon name="information-circle-outline" size={18} color="textSecondary" />
      <View style={styles.text}>
        <AppText variant="badge" color="textSecondary">
          {t('labelNotice')}
        </AppText>
        <AppText variant="detail" color="textSecondary">
          {lines.filter(Boolean).join('\n')}
        </AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 8 },
  text: { flex: 1 },
});

export default LabelNotice;

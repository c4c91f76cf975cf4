import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import ChangeCounts from './ChangeCounts';

const VersionCard = ({ version, changes }) => {
  const { t } = useTranslation('editor');
  return (
    <Card style={styles.card}>
      <View accessible>
        <AppText variant="detail" color="textSecondary" isCentered>
          {t('publish.nextVersion')}
        </AppText>
        <AppText variant="display" isCentered style={styles.version}>
          {version}
        </AppText>
      </View>
      <ChangeCounts changes={changes} style={styles.counts} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 6 },
  version: { fontSize: 40, lineHeight: 48 },
  counts: { justifyContent: 'center' },
});

export default VersionCard;

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import { useIsShortWindow } from '../../../hooks/useIsShortWindow';
import { GAP } from '../../../theme';
import ChangeCounts from './ChangeCounts';

const VersionCard = ({ version, changes }) => {
  const { t } = useTranslation('editor');
  const isShortWindow = useIsShortWindow();
  return (
    <Card style={[styles.card, isShortWindow && styles.row]}>
      <View accessible style={isShortWindow && styles.row}>
        <AppText variant="detail" color="textSecondary" isCentered>
          {t('publish.nextVersion')}
        </AppText>
        <AppText
          variant="display"
          isCentered
          style={!isShortWindow && styles.version}
        >
          {version}
        </AppText>
      </View>
      <ChangeCounts changes={changes} style={styles.counts} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 6 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: GAP,
  },
  version: { fontSize: 40, lineHeight: 48 },
  counts: { justifyContent: 'center' },
});

export default VersionCard;

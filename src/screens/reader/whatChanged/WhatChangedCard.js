import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Card from '../../../components/Card';
import IconButton from '../../../components/IconButton';
import IconTile from '../../../components/IconTile';
import ListRow from '../../../components/ListRow';
import { useIsPreview } from '../../../hooks/useCatalog';
import {
  selectWhatChanged,
  whatChangedDismissed,
} from '../../../store/whatChanged';

const formatSummary = (t, { changeCount, urgentCount }) => {
  if (urgentCount > 0) {
    return t('whatChanged.urgentCount', { count: urgentCount });
  }
  return changeCount > 0
    ? t('whatChanged.changeCount', { count: changeCount })
    : t('whatChanged.note');
};

/** Announces the updates that the reader has not dismissed, if there are any. */
const WhatChangedCard = ({ style }) => {
  const { t } = useTranslation('reader');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const summary = useSelector(selectWhatChanged);
  const isPreview = useIsPreview();
  if (!summary || isPreview) {
    return null;
  }
  return (
    <Card style={[styles.card, style]}>
      <ListRow
        leading={
          summary.urgentCount > 0 ? (
            <IconTile tone="warning" />
          ) : (
            <IconTile icon="sparkles-outline" />
          )
        }
        title={t('whatChanged.title')}
        subtitle={formatSummary(t, summary)}
        onPress={() => navigation.navigate('WhatChanged')}
        style={styles.row}
      />
      <IconButton
        icon="close"
        label={t('whatChanged.dismiss')}
        onPress={() => dispatch(whatChangedDismissed())}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingVertical: 8,
    paddingLeft: 12,
    paddingRight: 4,
  },
  row: { flex: 1 },
});

export default WhatChangedCard;

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import BottomBar from '../../../components/BottomBar';
import Button from '../../../components/Button';
import {
  selectDraftChangeCount,
  selectDraftConflictCount,
} from '../../../store/draft';

const DraftStatusBar = () => {
  const { t } = useTranslation('editor');
  const navigation = useNavigation();
  const changeCount = useSelector(selectDraftChangeCount);
  const conflictCount = useSelector(selectDraftConflictCount);
  const hasChanges = changeCount > 0;
  const status = hasChanges ? t('home.notPublished') : t('home.allPublished');
  return (
    <BottomBar style={styles.bar}>
      <View aria-live="polite" style={styles.text}>
        <AppText variant="item">
          {hasChanges
            ? t('home.changeCount', { count: changeCount })
            : t('home.noChanges')}
        </AppText>
        <AppText
          variant="detail"
          color={conflictCount > 0 ? 'danger' : 'textSecondary'}
        >
          {conflictCount > 0
            ? t('home.conflictCount', { count: conflictCount })
            : status}
        </AppText>
      </View>
      <Button
        isCompact
        variant={hasChanges ? 'primary' : 'secondary'}
        icon="cloud-upload-outline"
        label={t('home.publish')}
        onPress={() => navigation.navigate('Publish')}
      />
    </BottomBar>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
});

export default DraftStatusBar;

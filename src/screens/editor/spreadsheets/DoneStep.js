import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import BottomBar from '../../../components/BottomBar';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import Notice from '../../../components/Notice';
import ScreenScrollView from '../../../components/ScreenScrollView';
import { undoLastImport } from '../../../store/draft';

const DoneStep = ({ session }) => {
  const { t } = useTranslation('editor');
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { changeGroups, newPestCount } = session.review;

  const undoImport = () => {
    dispatch(undoLastImport());
    session.goToStep('preview');
  };

  return (
    <>
      <ScreenScrollView>
        <EmptyState
          icon="checkmark-circle-outline"
          tone="success"
          title={t('spreadsheets.done.title', { count: changeGroups.length })}
          message={t('spreadsheets.done.message')}
        />
        {newPestCount > 0 && (
          <Notice
            tone="warning"
            message={t('spreadsheets.done.newPests', { count: newPestCount })}
          />
        )}
        <Button
          variant="text"
          icon="arrow-undo-outline"
          label={t('spreadsheets.done.undo')}
          onPress={undoImport}
        />
      </ScreenScrollView>
      <BottomBar>
        <Button
          label={t('spreadsheets.done.review')}
          onPress={() => navigation.replace('Publish')}
        />
      </BottomBar>
    </>
  );
};

export default DoneStep;

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Card from '../../../components/Card';
import EmptyState from '../../../components/EmptyState';
import ListRow from '../../../components/ListRow';
import ScreenScrollView from '../../../components/ScreenScrollView';
import ActionBar from './ActionBar';
import { formatSpreadsheetError } from './formatProblem';

const STAGE_ICONS = {
  pick: 'document-attach-outline',
  check: 'grid-outline',
  review: 'git-compare-outline',
};
const FILE_REFUSAL_STATUSES = [413, 422];

const Introduction = () => {
  const { t } = useTranslation('editor');
  const navigation = useNavigation();
  return (
    <>
      <Card>
        {Object.entries(STAGE_ICONS).map(([stage, icon]) => (
          <ListRow
            key={stage}
            icon={icon}
            title={t(`spreadsheets.file.${stage}.title`)}
            subtitle={t(`spreadsheets.file.${stage}.detail`)}
          />
        ))}
      </Card>
      <Card>
        <ListRow
          icon="share-outline"
          title={t('spreadsheets.file.export.title')}
          subtitle={t('spreadsheets.file.export.detail')}
          onPress={() => navigation.navigate('Export')}
        />
      </Card>
    </>
  );
};

const FileStep = ({ session }) => {
  const { t } = useTranslation('editor');
  const { file, error, isBusy, pickFile, retryFile } = session;
  const canRetry =
    file &&
    error?.name === 'ApiError' &&
    !FILE_REFUSAL_STATUSES.includes(error.status);

  const renderContent = () => {
    if (error) {
      return (
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title={t(`spreadsheets.file.${canRetry ? 'notSent' : 'failed'}`)}
          message={formatSpreadsheetError(error)}
          actionLabel={t('common:actions.retry')}
          onAction={canRetry ? retryFile : undefined}
        />
      );
    }
    return isBusy && file ? (
      <EmptyState
        icon="document-text-outline"
        title={t('spreadsheets.file.reading')}
        isBusy
      />
    ) : (
      <Introduction />
    );
  };

  return (
    <>
      <ScreenScrollView>{renderContent()}</ScreenScrollView>
      <ActionBar
        icon="document-attach-outline"
        variant={canRetry ? 'secondary' : 'primary'}
        label={t(`spreadsheets.file.${file ? 'chooseAnother' : 'choose'}`)}
        disabled={isBusy}
        onPress={pickFile}
      />
    </>
  );
};

export default FileStep;

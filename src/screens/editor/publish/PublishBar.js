import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import BottomBar from '../../../components/BottomBar';
import Button from '../../../components/Button';
import Notice from '../../../components/Notice';
import { formatRequestError } from '../session/formatRequestError';
import UploadProgress from './UploadProgress';

/** `request` is the result of `usePublish`. */
const PublishBar = ({ request, problemCount, onPublish }) => {
  const { t } = useTranslation('editor');
  const { progress, error, refusals, isRebased, nextVersion } = request;
  if (progress) {
    return (
      <BottomBar>
        <UploadProgress progress={progress} />
        <Button
          variant="text"
          isCompact
          label={t('common:actions.cancel')}
          disabled={progress.step === 'bundle'}
          onPress={request.cancel}
        />
      </BottomBar>
    );
  }
  return (
    <BottomBar>
      {error && (
        <Notice
          tone="danger"
          title={t('publish.failed')}
          onDismiss={refusals.length > 0 ? undefined : request.dismissOutcome}
          message={
            refusals.length > 0
              ? t('publish.refused')
              : formatRequestError(error)
          }
        />
      )}
      {isRebased && problemCount === 0 && (
        <Notice
          tone="warning"
          message={t('publish.rebased')}
          onDismiss={request.dismissOutcome}
        />
      )}
      {problemCount > 0 && (
        <AppText variant="detail" color="danger" isCentered aria-live="polite">
          {t('publish.blocked', { count: problemCount })}
        </AppText>
      )}
      <Button
        icon="cloud-upload-outline"
        label={t('publish.action', { version: nextVersion })}
        disabled={problemCount > 0}
        onPress={onPublish}
      />
    </BottomBar>
  );
};

export default PublishBar;

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import Badge from '../../../components/Badge';
import Button from '../../../components/Button';
import Notice from '../../../components/Notice';
import SectionCard from '../../../components/SectionCard';
import TextField from '../../../components/TextField';
import { useDialog } from '../../../hooks/useDialog';
import { useEditorRequest } from '../../../hooks/useEditorRequest';
import { useToast } from '../../../hooks/useToast';
import { formatShortDate } from '../../../i18n/format';
import { MediaError } from '../../../services/mediaUpload';
import {
  selectDraft,
  selectDraftBundle,
  selectDraftChangeCount,
} from '../../../store/draft';
import { saveServerDraft } from '../../../store/draft/replacing';
import BlockerRow from '../publish/BlockerRow';
import UploadProgress from '../publish/UploadProgress';
import { getRefusalBlockers } from '../publish/usePublish';
import { formatRequestError, isCanceled } from '../session/formatRequestError';

const MAX_NAME_LENGTH = 200;

const SaveDraftCard = ({ onSaved }) => {
  const { t } = useTranslation('editor');
  const dispatch = useDispatch();
  const runEditorRequest = useEditorRequest();
  const { confirm } = useDialog();
  const showToast = useToast();
  const changeCount = useSelector(selectDraftChangeCount);
  const draft = useSelector(selectDraft);
  const bundle = useSelector(selectDraftBundle);
  const [typedName, setTypedName] = useState(null);
  const [progress, setProgress] = useState(null);
  const [error, setError] = useState(null);
  const name =
    typedName ??
    draft.serverCopy?.name ??
    t('drafts.defaultName', { date: formatShortDate(Date.now()) });
  const trimmedName = name.replace(/\s+/g, ' ').trim();

  const confirmNewCopy = () =>
    confirm({
      tone: 'warning',
      title: t('drafts.stale.title'),
      message: t('drafts.stale.message'),
      confirmLabel: t('drafts.stale.action'),
    });

  const saveDraft = async asNewCopy => {
    const options = { name: trimmedName, asNewCopy, onProgress: setProgress };
    setError(null);
    try {
      await runEditorRequest(headers =>
        dispatch(saveServerDraft(headers, options)),
      ).finally(() => setProgress(null));
      showToast({ message: t('drafts.saved') });
      onSaved();
    } catch (saveError) {
      if (saveError.body?.code !== 'draft_conflict') {
        setError(isCanceled(saveError) ? null : saveError);
      } else if (await confirmNewCopy()) {
        await saveDraft(true);
      }
    }
  };

  return (
    <SectionCard
      icon="phone-portrait-outline"
      title={t('drafts.thisDevice')}
      accessory={
        <Badge label={t('publish.changeCount', { count: changeCount })} />
      }
    >
      <TextField
        label={t('drafts.name')}
        value={name}
        onChangeText={setTypedName}
        maxLength={MAX_NAME_LENGTH}
        error={trimmedName ? undefined : t('validation.required')}
      />
      {error && (
        <Notice
          tone="danger"
          message={
            error instanceof MediaError
              ? t('drafts.mediaRefused')
              : formatRequestError(error)
          }
        />
      )}
      {getRefusalBlockers(error, bundle, draft).map((blocker, index) => (
        <BlockerRow key={index} blocker={blocker} isFirst isLast />
      ))}
      {progress ? (
        <UploadProgress progress={progress} />
      ) : (
        <Button
          icon="cloud-upload-outline"
          label={t('drafts.save')}
          disabled={!trimmedName}
          onPress={() => saveDraft(false)}
        />
      )}
    </SectionCard>
  );
};

export default SaveDraftCard;

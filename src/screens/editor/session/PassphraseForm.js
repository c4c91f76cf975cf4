import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../../components/Button';
import IconButton from '../../../components/IconButton';
import Notice from '../../../components/Notice';
import TextField from '../../../components/TextField';
import { unlockEditor } from '../../../store/editorSession';
import { selectIsOnline } from '../../../store/network';
import { formatRequestError } from './formatRequestError';

const PassphraseForm = ({ submitLabel, onUnlock }) => {
  const { t } = useTranslation('editor');
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const [passphrase, setPassphrase] = useState('');
  const [isVisible, setIsVisible] = useState(false);
  const [isChecking, setIsChecking] = useState(false);
  const [error, setError] = useState(null);
  const canSubmit = isOnline && !isChecking && passphrase.trim() !== '';
  const isWrong = isOnline && error?.status === 401;

  const changePassphrase = text => {
    setPassphrase(text);
    setError(isWrong ? null : error);
  };

  const submitPassphrase = async () => {
    if (!canSubmit) {
      return;
    }
    setError(null);
    setIsChecking(true);
    try {
      await dispatch(unlockEditor(passphrase.trim()));
      onUnlock?.();
    } catch (requestError) {
      setError(requestError);
    } finally {
      setIsChecking(false);
    }
  };

  return (
    <>
      <TextField
        label={t('session.passphrase')}
        value={passphrase}
        onChangeText={changePassphrase}
        onSubmitEditing={submitPassphrase}
        error={isWrong ? t('session.wrong') : undefined}
        secureTextEntry={!isVisible}
        autoFocus
        autoCapitalize="none"
        autoComplete="current-password"
        autoCorrect={false}
        enterKeyHint="go"
        accessory={
          <IconButton
            variant="tinted"
            icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
            label={t(isVisible ? 'session.hide' : 'session.show')}
            onPress={() => setIsVisible(!isVisible)}
          />
        }
      />
      {!isOnline && (
        <Notice
          tone="warning"
          icon="cloud-offline-outline"
          message={t('session.offline')}
        />
      )}
      {isOnline && error && !isWrong && (
        <Notice
          tone="danger"
          icon={error.status === 429 ? 'hourglass-outline' : undefined}
          message={formatRequestError(error)}
        />
      )}
      <Button
        icon="lock-open-outline"
        label={submitLabel}
        isBusy={isChecking}
        disabled={!canSubmit}
        onPress={submitPassphrase}
      />
    </>
  );
};

export default PassphraseForm;

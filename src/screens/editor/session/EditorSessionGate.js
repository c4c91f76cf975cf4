import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import Sheet from '../../../components/Sheet';
import StorageGate from '../../../components/StorageGate';
import { EditorRequestContext } from '../../../hooks/useEditorRequest';
import {
  runWithToken,
  selectIsEditorUnlocked,
} from '../../../store/editorSession';
import PassphraseForm from './PassphraseForm';
import UnlockScreen from './UnlockScreen';

/** Shows `children` once the device is unlocked, and serves `useEditorRequest`. */
const EditorSessionGate = ({ children }) => {
  const { t } = useTranslation('editor');
  const dispatch = useDispatch();
  const isUnlocked = useSelector(selectIsEditorUnlocked);
  // One sheet answers every request that is waiting for a token.
  const [resolvers, setResolvers] = useState([]);

  const runEditorRequest = useCallback(
    request => {
      const askForPassphrase = () =>
        new Promise(resolve => setResolvers(list => [...list, resolve]));
      return dispatch(runWithToken(request, askForPassphrase));
    },
    [dispatch],
  );

  const closeSheet = () =>
    setResolvers(list => {
      list.forEach(resolve => resolve());
      return [];
    });

  if (!isUnlocked) {
    return <UnlockScreen />;
  }
  return (
    <StorageGate storageKey="draft" title={t('session.title')}>
      {/* Over an unreadable bundle, every edit would look like one to a deleted row. */}
      <StorageGate storageKey="bundle" title={t('session.title')}>
        <EditorRequestContext value={runEditorRequest}>
          {children}
        </EditorRequestContext>
      </StorageGate>
      {resolvers.length > 0 && (
        <Sheet
          title={t('session.heading')}
          subtitle={t('session.askAgain')}
          onClose={closeSheet}
        >
          <PassphraseForm
            submitLabel={t('session.continue')}
            onUnlock={closeSheet}
          />
        </Sheet>
      )}
    </StorageGate>
  );
};

export default EditorSessionGate;

import {
  useCallback,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import TextField from '../../../components/TextField';
import { MAX_TEXT_LENGTH } from '../../../domain/validation/limits';
import { selectDraft, setReleaseNotes } from '../../../store/draft';

const SAVE_DELAY_MS = 500;

/**
 * The note for growers. A save writes the whole draft, so it waits for a pause
 * in typing, or for `ref.current.saveText()`.
 */
const ReleaseNotesField = ({ ref, readOnly }) => {
  const { t } = useTranslation('editor');
  const dispatch = useDispatch();
  const savedText = useSelector(state => selectDraft(state).releaseNotes);
  const [typedText, setTypedText] = useState(null);
  const pendingRef = useRef(null);

  const saveText = useCallback(() => {
    if (pendingRef.current) {
      clearTimeout(pendingRef.current.timer);
      dispatch(setReleaseNotes(pendingRef.current.text));
      pendingRef.current = null;
      setTypedText(null);
    }
  }, [dispatch]);

  useEffect(() => saveText, [saveText]);
  useImperativeHandle(ref, () => ({ saveText }), [saveText]);

  const changeText = text => {
    clearTimeout(pendingRef.current?.timer);
    pendingRef.current = { text, timer: setTimeout(saveText, SAVE_DELAY_MS) };
    setTypedText(text);
  };

  return (
    <TextField
      label={t('publish.note')}
      placeholder={t('publish.notePlaceholder')}
      value={typedText ?? savedText}
      onChangeText={changeText}
      onBlur={saveText}
      readOnly={readOnly}
      maxLength={MAX_TEXT_LENGTH}
      multiline
      inputStyle={styles.input}
    />
  );
};

const styles = StyleSheet.create({ input: { minHeight: 64 } });

export default ReleaseNotesField;

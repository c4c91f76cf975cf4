import { useCallback, useEffect, useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectDraft, setReleaseNotes } from '../../../store/draft';

const SAVE_DELAY_MS = 500;

/** Saves the note in the draft when typing pauses, since a save writes the whole draft. */
export const useReleaseNotes = () => {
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

  const changeText = text => {
    clearTimeout(pendingRef.current?.timer);
    pendingRef.current = { text, timer: setTimeout(saveText, SAVE_DELAY_MS) };
    setTypedText(text);
  };

  return { text: typedText ?? savedText, changeText, saveText };
};

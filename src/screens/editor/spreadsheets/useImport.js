import { useCallback, useState } from 'react';
import { useDispatch, useStore } from 'react-redux';
import {
  describeImportChanges,
  getSprayTables,
} from '../../../domain/spreadsheets/importChanges';
import { getEffectiveOptions } from '../../../domain/spreadsheets/importChoices';
import { useDevice } from '../../../hooks/useServices';
import {
  fetchImportLayout,
  fetchImportPreview,
} from '../../../services/api/spreadsheets';
import { pickSpreadsheet } from '../../../services/spreadsheetFiles';
import { applyDraftEdits, selectDraftBundle } from '../../../store/draft';
import { useLatestTask } from './useLatestTask';

export const INITIAL_OPTIONS = {
  columns: {},
  ratings: {},
  answers: {},
  replaceCropIds: [],
};

const INITIAL_STATE = {
  step: 'file',
  file: null,
  options: INITIAL_OPTIONS,
  layout: null,
  review: null,
};

const hasNewQuestion = (preview, previousReview) => {
  const knownIds = new Set(previousReview?.questions.map(({ id }) => id));
  return preview.questions.some(
    ({ id, answer }) => answer === null && !knownIds.has(id),
  );
};

/**
 * The state of an import. `step` is "file", "columns", "questions", "preview"
 * or "done". An option that changes the server's answer is stored together
 * with that answer, so the screen never shows one without the other.
 */
export const useImport = () => {
  const device = useDevice();
  const dispatch = useDispatch();
  const { getState } = useStore();
  const { runTask, cancelTask, isBusy, error } = useLatestTask();
  const [state, setState] = useState(INITIAL_STATE);
  const { file, options, layout, review } = state;

  const updateState = fields =>
    setState(current => ({ ...current, ...fields }));

  const setOptions = useCallback(
    fields =>
      setState(current => ({
        ...current,
        options: {
          ...current.options,
          ...fields,
          answers: { ...current.options.answers, ...fields.answers },
        },
      })),
    [],
  );

  const openFile = async (callApi, nextFile) => {
    const { contentBase64 } = nextFile;
    updateState({
      layout: await callApi(fetchImportLayout, { contentBase64 }),
      step: 'columns',
    });
  };

  const pickFile = () =>
    runTask(async callApi => {
      const pickedFile = await pickSpreadsheet(device);
      if (pickedFile) {
        setState({ ...INITIAL_STATE, file: pickedFile });
        await openFile(callApi, pickedFile);
      }
    });

  const changeLayout = fields =>
    runTask(async callApi => {
      const nextLayout = await callApi(fetchImportLayout, {
        contentBase64: file.contentBase64,
        options: { ...options, ...fields },
      });
      setOptions(fields);
      updateState({ layout: nextLayout });
    });

  const loadPreview = (fields = {}) =>
    runTask(async callApi => {
      const baseBundle = selectDraftBundle(getState());
      const preview = await callApi(fetchImportPreview, {
        contentBase64: file.contentBase64,
        options: getEffectiveOptions(layout, { ...options, ...fields }),
        bundle: getSprayTables(baseBundle),
      });
      const previousReview = state.step === 'columns' ? null : review;
      setOptions(fields);
      updateState({
        step: hasNewQuestion(preview, previousReview) ? 'questions' : 'preview',
        review: {
          ...preview,
          ...describeImportChanges(baseBundle, preview.changes),
          baseBundle,
        },
      });
    });

  const goToStep = step => {
    cancelTask();
    updateState({ step });
  };

  const acceptChanges = () => {
    const { edits, baseBundle } = review;
    dispatch(applyDraftEdits(edits, { baseBundle, importName: file.fileName }));
    goToStep('done');
  };

  return {
    ...state,
    isBusy,
    error,
    pickFile,
    retryFile: () => runTask(callApi => openFile(callApi, file)),
    setOptions,
    changeLayout,
    loadPreview,
    goToStep,
    acceptChanges,
  };
};

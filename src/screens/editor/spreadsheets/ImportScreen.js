import { usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Header from '../../../components/Header';
import Screen from '../../../components/Screen';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import ColumnsStep from './ColumnsStep';
import DoneStep from './DoneStep';
import FileStep from './FileStep';
import PreviewStep from './PreviewStep';
import QuestionsStep from './QuestionsStep';
import { INITIAL_OPTIONS, useImport } from './useImport';

const STEP_COMPONENTS = {
  file: FileStep,
  columns: ColumnsStep,
  questions: QuestionsStep,
  preview: PreviewStep,
  done: DoneStep,
};

const ImportScreen = () => {
  const { t } = useTranslation('editor');
  const session = useImport();
  const { step, file, options, review, goToStep } = session;
  const Step = STEP_COMPONENTS[step];

  useDiscardGuard(step === 'columns' && options !== INITIAL_OPTIONS);
  // The back button, key and gesture all return to the previous step.
  usePreventRemove(step === 'questions' || step === 'preview', () =>
    goToStep(
      step === 'preview' && review.questions.length > 0
        ? 'questions'
        : 'columns',
    ),
  );

  return (
    <Screen>
      <Header
        title={t(`spreadsheets.titles.${step}`)}
        subtitle={file?.fileName ?? t('spreadsheets.file.subtitle')}
      />
      <Step session={session} />
    </Screen>
  );
};

export default ImportScreen;

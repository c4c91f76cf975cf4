import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import SectionCard from '../../../components/SectionCard';
import {
  getBulkAnswers,
  getOpenQuestions,
} from '../../../domain/spreadsheets/importChoices';
import { useContentStyle } from '../../../hooks/useContentStyle';
import ActionBar from './ActionBar';
import QuestionCard from './QuestionCard';

const QuestionsStep = ({ session }) => {
  const { t } = useTranslation('editor');
  const { review, options, error, isBusy, setOptions, loadPreview } = session;
  const contentStyle = useContentStyle();
  const openQuestions = getOpenQuestions(review.questions, options.answers);
  const openCount = openQuestions.length;
  const addAnswers = useCallback(
    answers => setOptions({ answers }),
    [setOptions],
  );

  // An answer can raise another question, which must not hide below answered ones.
  const questions = [
    ...review.questions.filter(({ answer }) => answer === null),
    ...review.questions.filter(({ answer }) => answer !== null),
  ];

  const header = (
    <SectionCard
      icon="help-circle-outline"
      title={t('spreadsheets.questions.count', { count: questions.length })}
    >
      <AppText variant="value" color="textSecondary">
        {t('spreadsheets.questions.introduction')}
      </AppText>
      {getBulkAnswers(openQuestions).map(({ name, answers, count }) => (
        <Button
          key={name}
          variant="tinted"
          isCompact
          label={t(`spreadsheets.questions.bulk.${name}`, { total: count })}
          onPress={() => addAnswers(answers)}
        />
      ))}
    </SectionCard>
  );

  return (
    <>
      <FlatList
        key={questions[0].id}
        data={questions}
        extraData={options.answers}
        initialNumToRender={4}
        contentContainerStyle={contentStyle}
        ListHeaderComponent={header}
        renderItem={({ item }) => (
          <QuestionCard
            question={item}
            answer={options.answers[item.id]}
            onAnswer={addAnswers}
          />
        )}
      />
      <ActionBar
        error={error}
        hint={
          openCount > 0 &&
          t('spreadsheets.questions.openCount', { count: openCount })
        }
        variant={openCount > 0 ? 'secondary' : 'primary'}
        label={t('spreadsheets.showPreview')}
        isBusy={isBusy}
        onPress={() => loadPreview()}
      />
    </>
  );
};

export default QuestionsStep;

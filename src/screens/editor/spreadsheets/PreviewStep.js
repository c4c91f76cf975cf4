import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import CardSectionList from '../../../components/CardSectionList';
import EmptyState from '../../../components/EmptyState';
import SegmentedControl from '../../../components/SegmentedControl';
import { GAP } from '../../../theme';
import ChangeRow from '../publish/ChangeRow';
import ActionBar from './ActionBar';
import PreviewSummary from './PreviewSummary';
import ProblemRow from './ProblemRow';

const renderChange = (change, isLast) => (
  <ChangeRow change={change} isLast={isLast} />
);

const renderProblem = (problem, isLast) => (
  <ProblemRow problem={problem} isLast={isLast} />
);

const EmptyTab = ({ name }) => {
  const { t } = useTranslation('editor');
  return (
    <EmptyState
      icon={
        name === 'leftOut' ? 'alert-circle-outline' : 'checkmark-done-outline'
      }
      title={t(`spreadsheets.preview.empty.${name}.title`)}
      message={t(`spreadsheets.preview.empty.${name}.message`)}
    />
  );
};

const PreviewStep = ({ session }) => {
  const { t } = useTranslation('editor');
  const { review, error, isBusy, acceptChanges } = session;
  const { changeGroups, problems } = review;
  const errors = problems.filter(({ severity }) => severity !== 'notice');
  const notices = problems.filter(({ severity }) => severity === 'notice');
  const leftOutCount = review.rowCount - review.importedRowCount;
  const hasChanges = changeGroups.length > 0;
  const [tab, setTab] = useState(
    errors.length > 0 && !hasChanges ? 'problems' : 'changes',
  );

  const listRef = useRef(null);
  const tabsOffset = useRef(0);

  // On a small screen, the summary alone fills the window.
  const showErrors = () => {
    setTab('problems');
    listRef.current.getScrollResponder()?.scrollTo({ y: tabsOffset.current });
  };

  const createSection = (key, data, renderRow) => ({
    key,
    title: t(`spreadsheets.preview.${key}`, { count: data.length }),
    data,
    renderRow,
    keyExtractor: (item, index) => item.id ?? String(index),
  });
  const sections =
    tab === 'changes'
      ? [createSection('changeCount', changeGroups, renderChange)]
      : [
          createSection('errorCount', errors, renderProblem),
          createSection('noticeCount', notices, renderProblem),
        ];
  const isEmpty = sections.every(({ data }) => data.length === 0);

  const formatTab = (name, { length }) =>
    t(`spreadsheets.preview.tabs.${name}`, { total: length });
  const tabOptions = [
    { value: 'changes', label: formatTab('changes', changeGroups) },
    {
      value: 'problems',
      label:
        errors.length > 0
          ? formatTab('errors', errors)
          : formatTab('notices', notices),
    },
  ];

  const header = (
    <View style={styles.header}>
      <PreviewSummary
        session={session}
        errorCount={errors.length}
        onShowErrors={showErrors}
      />
      <View
        onLayout={({ nativeEvent }) =>
          (tabsOffset.current = nativeEvent.layout.y)
        }
      >
        <SegmentedControl
          label={t('spreadsheets.titles.preview')}
          options={tabOptions}
          value={tab}
          onChange={setTab}
        />
      </View>
      {isEmpty && (
        <EmptyTab
          name={tab === 'changes' && leftOutCount > 0 ? 'leftOut' : tab}
        />
      )}
    </View>
  );

  return (
    <>
      <CardSectionList
        ref={listRef}
        sections={sections}
        ListHeaderComponent={header}
      />
      <ActionBar
        error={error}
        hint={
          leftOutCount > 0 &&
          t('spreadsheets.preview.leftOut', { count: leftOutCount })
        }
        variant={hasChanges ? 'primary' : 'secondary'}
        label={
          hasChanges
            ? t('spreadsheets.preview.accept', { count: changeGroups.length })
            : t('spreadsheets.file.chooseAnother')
        }
        isBusy={isBusy}
        onPress={hasChanges ? acceptChanges : session.pickFile}
      />
    </>
  );
};

const styles = StyleSheet.create({ header: { gap: GAP } });

export default PreviewStep;

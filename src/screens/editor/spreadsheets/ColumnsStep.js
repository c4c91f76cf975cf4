import { useTranslation } from 'react-i18next';
import Notice from '../../../components/Notice';
import ScreenScrollView from '../../../components/ScreenScrollView';
import {
  getLayoutBlockers,
  getMissingChoices,
} from '../../../domain/spreadsheets/importChoices';
import ActionBar from './ActionBar';
import ColumnsCard from './ColumnsCard';
import { formatProblem } from './formatProblem';
import RatingsCard from './RatingsCard';
import SourceCard from './SourceCard';
import SubjectCard from './SubjectCard';

// The cards show what the other notices say.
const WARNING_CODES = [
  'no_ingredient_column',
  'no_interval_column',
  'combined_columns',
  'lowest_rating',
  'hidden_rows',
];

const ColumnsStep = ({ session }) => {
  const { t } = useTranslation('editor');
  const { layout, options, error, isBusy, loadPreview } = session;
  const blockers = getLayoutBlockers(layout);
  const warnings = layout.problems.filter(({ code }) =>
    WARNING_CODES.includes(code),
  );
  const [missingChoice] = blockers.length
    ? ['columns']
    : getMissingChoices(layout, options);

  return (
    <>
      <ScreenScrollView>
        <SourceCard session={session} />
        <SubjectCard session={session} />
        {[...blockers, ...warnings].map(problem => (
          <Notice
            key={problem.message}
            tone={problem.severity === 'file' ? 'danger' : 'warning'}
            message={formatProblem(problem)}
          />
        ))}
        <ColumnsCard session={session} />
        {layout.ratings.length > 0 && <RatingsCard session={session} />}
      </ScreenScrollView>
      <ActionBar
        error={error}
        hint={missingChoice && t(`spreadsheets.missing.${missingChoice}`)}
        label={t('spreadsheets.showPreview')}
        isBusy={isBusy}
        disabled={Boolean(missingChoice)}
        onPress={() => loadPreview()}
      />
    </>
  );
};

export default ColumnsStep;

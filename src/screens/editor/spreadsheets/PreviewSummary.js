import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import FieldButton from '../../../components/FieldButton';
import Notice from '../../../components/Notice';
import OptionSheet from '../../../components/OptionSheet';
import ChangeCounts from '../publish/ChangeCounts';
import { formatProblem } from './formatProblem';

const ReplaceField = ({ session }) => {
  const { t } = useTranslation('editor');
  const { review, options, isBusy, loadPreview } = session;
  // The selection while the sheet is open. It is applied when the sheet closes.
  const [cropIds, setCropIds] = useState(null);
  const replacedNames = review.crops
    .filter(({ id }) => options.replaceCropIds.includes(id))
    .map(({ name }) => name);

  const toggleCrop = id =>
    setCropIds(
      cropIds.includes(id)
        ? cropIds.filter(cropId => cropId !== id)
        : [...cropIds, id],
    );

  const closeSheet = () => {
    setCropIds(null);
    if (cropIds !== options.replaceCropIds) {
      loadPreview({ replaceCropIds: cropIds });
    }
  };

  return (
    <>
      <FieldButton
        label={t('spreadsheets.replace.label')}
        valueLabel={
          replacedNames.length > 0
            ? t('spreadsheets.replace.some', {
                crops: replacedNames.join(', '),
              })
            : t('spreadsheets.replace.none')
        }
        disabled={isBusy}
        onPress={() => setCropIds(options.replaceCropIds)}
      />
      {cropIds && (
        <OptionSheet
          title={t('spreadsheets.replace.title')}
          subtitle={t('spreadsheets.replace.hint')}
          options={review.crops.map(({ id, name }) => ({
            value: id,
            label: name,
          }))}
          values={cropIds}
          onSelect={toggleCrop}
          onClose={closeSheet}
          footer={
            <Button label={t('common:actions.done')} onPress={closeSheet} />
          }
        />
      )}
    </>
  );
};

const PreviewSummary = ({ session, errorCount, onShowErrors }) => {
  const { t } = useTranslation('editor');
  const { review, goToStep } = session;
  const openCount = review.questions.filter(
    ({ answer }) => answer === null,
  ).length;
  const suspension = review.problems.find(
    ({ code }) => code === 'replace_suspended',
  );
  return (
    <Card>
      <AppText role="heading" variant="heading">
        {t('spreadsheets.preview.rowsRead', {
          count: review.rowCount,
          read: review.importedRowCount,
        })}
      </AppText>
      {review.changeGroups.length > 0 && (
        <ChangeCounts changes={review.changeGroups} />
      )}
      {errorCount > 0 && (
        <Notice
          tone="danger"
          message={t('spreadsheets.preview.errorCount', { count: errorCount })}
          actionLabel={t('spreadsheets.preview.show')}
          onAction={onShowErrors}
        />
      )}
      {openCount > 0 && (
        <Notice
          tone="warning"
          message={t('spreadsheets.questions.openCount', { count: openCount })}
          actionLabel={t('spreadsheets.preview.answer')}
          onAction={() => goToStep('questions')}
        />
      )}
      {review.crops.length > 0 && <ReplaceField session={session} />}
      {suspension && (
        <Notice tone="warning" message={formatProblem(suspension)} />
      )}
    </Card>
  );
};

export default PreviewSummary;

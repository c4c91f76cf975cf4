import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Button from '../../../../components/Button';
import FieldButton from '../../../../components/FieldButton';
import FormTextField from '../../../../components/FormTextField';
import OptionSheet from '../../../../components/OptionSheet';
import SectionCard from '../../../../components/SectionCard';
import { sortByName } from '../../../../domain/sorting';
import { copyPest } from '../../../../domain/sprayLog/records';
import { selectPublishedCatalog } from '../../../../store/bundle';
import { uniqueBy } from '../../../../utils/collections';
import { useInputRules } from '../useInputRules';
import { useSprayLogText } from '../useSprayLogText';

const PestsField = () => {
  const { t } = useTranslation('reader');
  const catalog = useSelector(selectPublishedCatalog);
  const cropId = useWatch({ name: 'cropId' });
  const { field } = useController({ name: 'pests' });
  const [isOpen, setIsOpen] = useState(false);
  const selectedIds = field.value.map(pest => pest.id);
  // A record keeps a pest that the catalog no longer has.
  const pests = sortByName(
    uniqueBy(
      [...catalog.getCropPests(cropId), ...field.value],
      pest => pest.id,
    ),
  );

  const togglePest = pestId =>
    field.onChange(
      selectedIds.includes(pestId)
        ? field.value.filter(pest => pest.id !== pestId)
        : [...field.value, copyPest(pests.find(pest => pest.id === pestId))],
    );

  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <FieldButton
        label={t('sprayLog.form.pests')}
        valueLabel={field.value.map(pest => pest.name).join(', ') || undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('sprayLog.form.pests')}
          options={pests.map(pest => ({
            value: pest.id,
            label: pest.name,
            detail: t(`common:kind.${pest.kind}`),
          }))}
          values={selectedIds}
          footer={
            <Button label={t('common:actions.done')} onPress={closeSheet} />
          }
          onSelect={togglePest}
          onClose={closeSheet}
        />
      )}
    </>
  );
};

const DetailsSection = () => {
  const t = useSprayLogText();
  const textRules = useInputRules('text');
  return (
    <SectionCard icon="create-outline" title={t('form.details')}>
      <PestsField />
      <FormTextField
        name="applicator"
        label={t('form.applicator')}
        autoCapitalize="words"
        autoCorrect={false}
        rules={textRules}
      />
      <FormTextField
        name="notes"
        label={t('form.notes')}
        hint={t('form.notesHint')}
        multiline
        rules={textRules}
      />
    </SectionCard>
  );
};

export default DetailsSection;

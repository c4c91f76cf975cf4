import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import SectionCard from '../../../components/SectionCard';
import { readCrop, saveCrop } from '../../../domain/editing/crops';
import { FIELD_RULES } from '../../../domain/validation/fieldRules';
import { useDeletion } from '../catalog/useDeletion';
import CropImageField from '../media/CropImageField';
import EditorTextField from './EditorTextField';
import FormScreen from './FormScreen';
import { useBaseCatalog, useEditorForm } from './useEditorForm';

const CropFormScreen = ({ route }) => {
  const { t } = useTranslation('editor');
  const baseCatalog = useBaseCatalog();
  const { requestCropDeletion } = useDeletion();
  const [id] = useState(route.params?.cropId ?? nanoid);
  const crop = baseCatalog.getCrop(id);
  const form = useEditorForm({
    baseCatalog,
    rules: FIELD_RULES.crops,
    readValues: () => readCrop(baseCatalog, id),
    getEdits: state => saveCrop(baseCatalog, { id, ...state }),
  });
  const { control } = form;

  return (
    <FormScreen
      form={form}
      title={t(crop ? 'forms.crop.edit' : 'forms.crop.new')}
      subtitle={crop?.name}
      onDelete={crop && (() => requestCropDeletion(crop))}
    >
      <SectionCard
        icon="nutrition-outline"
        title={t('forms.sections.identity')}
      >
        <EditorTextField control={control} name="name" />
        <EditorTextField
          control={control}
          name="sourceCitation"
          hint={t('forms.hints.sourceCitation')}
        />
      </SectionCard>
      <SectionCard icon="image-outline" title={t('fields.imageKey')}>
        <CropImageField control={control} />
      </SectionCard>
    </FormScreen>
  );
};

export default CropFormScreen;

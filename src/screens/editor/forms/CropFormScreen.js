import { useTranslation } from 'react-i18next';
import SectionCard from '../../../components/SectionCard';
import { readCrop, saveCrop } from '../../../domain/editing/crops';
import { FIELD_RULES } from '../../../domain/validation/fieldRules';
import { useDeletion } from '../catalog/useDeletion';
import CropImageField from '../media/CropImageField';
import EditorTextField from './EditorTextField';
import FormScreen from './FormScreen';
import { useEditorForm } from './useEditorForm';

const CropFormScreen = () => {
  const { t } = useTranslation('editor');
  const { requestCropDeletion } = useDeletion();
  const form = useEditorForm({
    table: 'crops',
    rules: FIELD_RULES.crops,
    readValues: readCrop,
    getEdits: saveCrop,
  });
  const { catalog, control, id } = form;
  const crop = catalog.getCrop(id);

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

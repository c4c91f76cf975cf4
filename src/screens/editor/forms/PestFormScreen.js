import { useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import SectionCard from '../../../components/SectionCard';
import { KIND_ICONS, PEST_KINDS } from '../../../constants/kinds';
import { validateGallery } from '../../../domain/editing/gallery';
import {
  PEST_TEXT_FIELDS,
  readPest,
  savePest,
} from '../../../domain/editing/pests';
import { PEST_FORM_RULES } from '../../../domain/validation/fieldRules';
import { GAP } from '../../../theme';
import { useDeletion } from '../catalog/useDeletion';
import AudioSection from '../media/AudioSection';
import GallerySection from '../media/GallerySection';
import ChoiceField from './ChoiceField';
import EditorTextField from './EditorTextField';
import FormScreen from './FormScreen';
import ScientificNameField from './ScientificNameField';
import { useEditorForm } from './useEditorForm';

const MORE_PAGE_FIELDS = PEST_TEXT_FIELDS.filter(field => field !== 'overview');

const PestFormScreen = ({ route: { params } }) => {
  const { t } = useTranslation('editor');
  const { requestPestDeletion } = useDeletion();
  const scrollRef = useRef(null);
  const form = useEditorForm({
    table: 'pests',
    rules: PEST_FORM_RULES,
    readValues: (catalog, id) => ({
      ...readPest(catalog, id),
      ...(!catalog.getPest(id) && {
        cropId: params.cropId,
        kind: params.kind ?? 'insect',
      }),
    }),
    validate: (catalog, id, { images }) => validateGallery(images),
    getEdits: savePest,
  });
  const {
    catalog,
    control,
    id,
    initialInputs: { cropId },
  } = form;
  const pest = catalog.getPest(id);
  const kind = useWatch({ control, name: 'kind' });

  // A media field has no input that could take the focus, so its card scrolls into view.
  const hasScrolled = useRef(false);
  const createScrollHandler = fields => event => {
    if (fields.includes(form.focusField) && !hasScrolled.current) {
      hasScrolled.current = true;
      scrollRef.current.scrollTo({
        y: event.nativeEvent.layout.y - GAP,
        animated: false,
      });
    }
  };

  return (
    <FormScreen
      form={form}
      scrollRef={scrollRef}
      title={t(pest ? 'forms.pest.edit' : 'forms.pest.new')}
      subtitle={catalog.getCrop(cropId).name}
      onDelete={pest && (() => requestPestDeletion(pest))}
    >
      <SectionCard icon={KIND_ICONS[kind]} title={t('forms.sections.identity')}>
        <EditorTextField control={control} name="name" />
        <ScientificNameField control={control} />
        <ChoiceField
          control={control}
          name="kind"
          options={PEST_KINDS.map(value => ({
            value,
            label: t(`common:kind.${value}`),
            icon: KIND_ICONS[value],
          }))}
        />
      </SectionCard>
      <SectionCard icon="reader-outline" title={t('forms.sections.summary')}>
        <EditorTextField
          control={control}
          name="overview"
          hint={t('forms.hints.overview')}
          multiline
        />
      </SectionCard>
      <GallerySection
        control={control}
        kind={kind}
        onLayout={createScrollHandler(['images', 'thumbKey'])}
      />
      <AudioSection
        control={control}
        onLayout={createScrollHandler(['audioKey', 'audioSeconds'])}
      >
        <EditorTextField
          control={control}
          name="expertRole"
          hint={t('forms.hints.expertRole')}
        />
      </AudioSection>
      <SectionCard icon="book-outline" title={t('forms.sections.more')}>
        {MORE_PAGE_FIELDS.map(name => (
          <EditorTextField key={name} control={control} name={name} multiline />
        ))}
      </SectionCard>
    </FormScreen>
  );
};

export default PestFormScreen;

import { useTranslation } from 'react-i18next';
import SectionCard from '../../../components/SectionCard';
import {
  readIngredient,
  readNewIngredient,
  saveIngredient,
  validateIngredient,
} from '../../../domain/editing/ingredients';
import { FIELD_RULES } from '../../../domain/validation/fieldRules';
import { useDeletion } from '../catalog/useDeletion';
import EditorTextField from './EditorTextField';
import FormScreen from './FormScreen';
import GroupCodeFields from './GroupCodeFields';
import IngredientProductsRow from './IngredientProductsRow';
import RatingsSection from './RatingsSection';
import { useEditorForm } from './useEditorForm';

/** An `ingredientId` that does not exist yet is created. `pestId` lists it for that pest. */
const IngredientFormScreen = ({ route: { params } }) => {
  const { t } = useTranslation('editor');
  const { requestIngredientDeletion } = useDeletion();
  const form = useEditorForm({
    table: 'activeIngredients',
    rules: FIELD_RULES.activeIngredients,
    readValues: (catalog, id) =>
      catalog.getIngredient(id)
        ? readIngredient(catalog, id)
        : readNewIngredient(catalog, params?.pestId),
    validate: validateIngredient,
    getEdits: saveIngredient,
  });
  const { catalog, control, id } = form;
  const ingredient = catalog.getIngredient(id);

  return (
    <FormScreen
      form={form}
      title={t(ingredient ? 'forms.ingredient.edit' : 'forms.ingredient.new')}
      subtitle={t('home.shared')}
      onDelete={ingredient && (() => requestIngredientDeletion(ingredient))}
    >
      <SectionCard icon="flask-outline" title={t('forms.sections.identity')}>
        <EditorTextField control={control} name="name" autoCorrect={false} />
        <EditorTextField
          control={control}
          name="fieldEIQ"
          hint={t('forms.hints.fieldEIQ')}
          inputMode="decimal"
        />
      </SectionCard>
      <SectionCard
        icon="pricetag-outline"
        title={t('forms.sections.modeOfAction')}
      >
        <GroupCodeFields control={control} />
      </SectionCard>
      <RatingsSection control={control} catalog={catalog} />
      <IngredientProductsRow ingredientId={id} />
    </FormScreen>
  );
};

export default IngredientFormScreen;

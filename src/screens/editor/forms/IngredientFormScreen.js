import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';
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
import { useBaseCatalog, useEditorForm } from './useEditorForm';

/** An `ingredientId` that does not exist yet is created. `pestId` lists it for that pest. */
const IngredientFormScreen = ({ route: { params } }) => {
  const { t } = useTranslation('editor');
  const baseCatalog = useBaseCatalog();
  const { requestIngredientDeletion } = useDeletion();
  const [id] = useState(params?.ingredientId ?? nanoid);
  const ingredient = baseCatalog.getIngredient(id);
  const form = useEditorForm({
    baseCatalog,
    rules: FIELD_RULES.activeIngredients,
    readValues: () =>
      ingredient
        ? readIngredient(baseCatalog, id)
        : readNewIngredient(baseCatalog, params?.pestId),
    validate: values => validateIngredient(baseCatalog, id, values),
    getEdits: state => saveIngredient(baseCatalog, { id, ...state }),
  });
  const { control } = form;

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
      <RatingsSection control={control} catalog={baseCatalog} />
      <IngredientProductsRow ingredientId={id} />
    </FormScreen>
  );
};

export default IngredientFormScreen;

import { useNavigation } from '@react-navigation/native';
import { nanoid } from '@reduxjs/toolkit';
import { useEffect, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectDraftCatalog } from '../../../store/draft';
import { getIngredientOptions } from '../catalog/ingredientOptions';
import MultiSelectField from './MultiSelectField';

const ProductIngredientsField = ({ control }) => {
  const { t } = useTranslation('editor');
  const navigation = useNavigation();
  const catalog = useSelector(selectDraftCatalog);
  const {
    field: { value: ids, onChange },
  } = useController({ control, name: 'ingredientIds' });
  const [newId, setNewId] = useState(null);

  const createIngredient = () => {
    const ingredientId = nanoid();
    setNewId(ingredientId);
    navigation.push('IngredientForm', { ingredientId });
  };

  // The ingredient form may be canceled, so its id is chosen only once it exists.
  useEffect(() => {
    if (newId && catalog.getIngredient(newId)) {
      setNewId(null);
      onChange([...ids, newId]);
    }
  }, [catalog, ids, newId, onChange]);

  return (
    <MultiSelectField
      label={t('forms.product.chooseIngredients')}
      options={getIngredientOptions(catalog)}
      values={ids}
      onChange={onChange}
      createLabel={t('forms.ingredient.new')}
      onCreate={createIngredient}
    />
  );
};

export default ProductIngredientsField;

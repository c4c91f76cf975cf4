import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import Button from '../../../components/Button';
import OptionSheet from '../../../components/OptionSheet';
import { setRating } from '../../../domain/editing/efficacies';
import { movePestIngredient } from '../../../domain/editing/reorder';
import { useToast } from '../../../hooks/useToast';
import { formatRating } from '../../../i18n/format';
import { applyDraftEdits, selectDraftCatalog } from '../../../store/draft';
import EditorList from './EditorList';
import { getIngredientOptions } from './ingredientOptions';
import RatingPicker from './RatingPicker';
import StackedGroupBadges from './StackedGroupBadges';
import { useDeletion } from './useDeletion';
import { useDraftEditing } from './useDraftEditing';

/** The pest's ingredients, each with its rating. A tap writes to the draft at once. */
const EfficacyGrid = ({ pest, header }) => {
  const { t } = useTranslation('editor');
  const navigation = useNavigation();
  const store = useStore();
  const showToast = useToast();
  const { catalog, applyEdits } = useDraftEditing();
  const { requestIngredientDeletion, requestIngredientRemoval } = useDeletion();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const ingredients = catalog.getPestIngredients(pest.id);
  const hasUnlistedIngredients =
    catalog.bundle.activeIngredients.length > ingredients.length;

  // Reading the store on each tap keeps this stable, so other rows' cells do not render.
  const changeRating = useCallback(
    (ingredientId, rating) => {
      const currentCatalog = selectDraftCatalog(store.getState());
      store.dispatch(
        applyDraftEdits(
          setRating(currentCatalog, pest.id, ingredientId, rating),
        ),
      );
    },
    [pest.id, store],
  );

  const rows = ingredients.map(ingredient => {
    const { id, name } = ingredient;
    const rating = catalog.getRating(pest.id, id);
    return {
      key: id,
      title: name,
      subtitle: formatRating(rating),
      trailing: (
        <StackedGroupBadges
          groups={catalog.getIngredientGroups(ingredient, pest.kind)}
        />
      ),
      control: (
        <RatingPicker
          id={id}
          subject={name}
          value={rating}
          onChange={changeRating}
        />
      ),
      onPress: () =>
        navigation.navigate('IngredientForm', { ingredientId: id }),
      onRemove: () => requestIngredientRemoval(ingredient, pest),
      onDelete: () => requestIngredientDeletion(ingredient),
    };
  });

  const addIngredient = id => {
    changeRating(id, null);
    showToast({
      message: t('lists.added', { name: catalog.getIngredient(id).name }),
    });
  };

  const createIngredient = () => {
    setIsSheetOpen(false);
    navigation.navigate('IngredientForm', { pestId: pest.id });
  };

  return (
    <>
      <EditorList
        rows={rows}
        textKey="efficacy"
        icon="flask-outline"
        header={header}
        onAdd={
          hasUnlistedIngredients ? () => setIsSheetOpen(true) : createIngredient
        }
        onMove={(...indexes) =>
          applyEdits(movePestIngredient(catalog, pest.id, ...indexes))
        }
      />
      {isSheetOpen && (
        <OptionSheet
          title={t('lists.efficacy.add')}
          options={getIngredientOptions(catalog).filter(option =>
            ingredients.every(({ id }) => id !== option.value),
          )}
          footer={
            <Button
              icon="add"
              label={t('forms.ingredient.new')}
              onPress={createIngredient}
            />
          }
          onSelect={addIngredient}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
};

export default EfficacyGrid;

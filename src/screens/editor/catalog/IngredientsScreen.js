import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { sortByName } from '../../../domain/sorting';
import { formatGroups } from '../../../i18n/format';
import { selectDraftCatalog } from '../../../store/draft';
import EditorList from './EditorList';
import ListScreen from './ListScreen';
import StackedGroupBadges from './StackedGroupBadges';
import { useDeletion } from './useDeletion';

const IngredientsScreen = ({ navigation }) => {
  const { t } = useTranslation('editor');
  const catalog = useSelector(selectDraftCatalog);
  const { requestIngredientDeletion } = useDeletion();

  const rows = sortByName(catalog.bundle.activeIngredients).map(ingredient => {
    const { id, name } = ingredient;
    const groups = catalog.getIngredientGroups(ingredient);
    const count = catalog.getIngredientProducts(id).length;
    return {
      key: id,
      title: name,
      subtitle: `${formatGroups(groups)} · ${t('lists.productCount', {
        count,
      })}`,
      trailing: <StackedGroupBadges groups={groups} />,
      onPress: () =>
        navigation.navigate('IngredientForm', { ingredientId: id }),
      onDelete: () => requestIngredientDeletion(ingredient),
    };
  });

  return (
    <ListScreen title={t('home.ingredients')} subtitle={t('home.shared')}>
      <EditorList
        rows={rows}
        textKey="ingredients"
        icon="flask-outline"
        onAdd={() => navigation.navigate('IngredientForm')}
      />
    </ListScreen>
  );
};

export default IngredientsScreen;

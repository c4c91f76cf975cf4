import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import ListRow from '../../../components/ListRow';
import { useCatalog } from '../../../hooks/useCatalog';
import { formatGroups } from '../../../i18n/format';

const listExamples = (t, catalog, cropId) => {
  const crop = catalog.getCrop(cropId) ?? catalog.getCrops()[0];
  const pests = catalog.getCropPests(crop?.id);
  const pest =
    pests.find(({ id }) => catalog.getPestProducts(id).length > 0) ?? pests[0];
  const [product] = catalog.getPestProducts(pest?.id);
  const [ingredient] = catalog.getProductIngredients(product?.id);
  const [group] = catalog.getProductGroups(product?.id, pest?.kind);
  return [
    { id: 'pest', icon: 'bug-outline', query: pest?.name },
    { id: 'symptom', icon: 'eye-outline', query: t('search.symptomExample') },
    { id: 'product', icon: 'pricetag-outline', query: product?.name },
    { id: 'ingredient', icon: 'flask-outline', query: ingredient?.name },
    {
      id: 'group',
      icon: 'sync-outline',
      query: group && formatGroups([group]),
    },
  ].filter(example => example.query);
};

/** What can be searched for, each with an example from the crop to try. */
const SearchExamples = ({ cropId, onSelect }) => {
  const { t } = useTranslation('reader');
  const catalog = useCatalog();
  return (
    <Card>
      <AppText role="heading" variant="heading">
        {t('search.examples.title')}
      </AppText>
      {listExamples(t, catalog, cropId).map(({ id, icon, query }) => (
        <ListRow
          key={id}
          icon={icon}
          title={t(`search.examples.${id}`)}
          subtitle={t('search.examples.try', { query })}
          trailing={<Icon name="search" size={18} />}
          onPress={() => onSelect(query)}
        />
      ))}
    </Card>
  );
};

export default SearchExamples;

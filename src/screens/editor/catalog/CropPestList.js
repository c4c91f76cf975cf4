import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Badge from '../../../components/Badge';
import { KIND_ICONS } from '../../../constants/kinds';
import { movePest } from '../../../domain/editing/reorder';
import EditorList from './EditorList';
import RowThumbnail from './RowThumbnail';
import { useDeletion } from './useDeletion';
import { useDraftEditing } from './useDraftEditing';

const CropPestList = ({ cropId, kind }) => {
  const { t } = useTranslation('editor');
  const navigation = useNavigation();
  const { catalog, applyEdits } = useDraftEditing();
  const { requestPestDeletion } = useDeletion();

  const rows = catalog.getPestsOfKind(cropId, kind).map(pest => ({
    key: pest.id,
    title: pest.name,
    subtitle: [
      t('lists.ingredientCount', {
        count: catalog.getPestIngredients(pest.id).length,
      }),
      t('lists.productCount', {
        count: catalog.getPestProducts(pest.id).length,
      }),
    ].join(' · '),
    leading: (
      <RowThumbnail mediaKey={catalog.getPestThumbnailKey(pest)} kind={kind} />
    ),
    badges: !catalog.getPestContent(pest.id)?.overview && (
      <Badge tone="warning" icon="warning" label={t('lists.needsOverview')} />
    ),
    onPress: () => navigation.navigate('EditorPest', { pestId: pest.id }),
    onEdit: () => navigation.navigate('PestForm', { pestId: pest.id }),
    onDelete: () => requestPestDeletion(pest),
  }));

  return (
    <EditorList
      rows={rows}
      textKey={kind}
      icon={KIND_ICONS[kind]}
      onAdd={() => navigation.navigate('PestForm', { cropId, kind })}
      onMove={(...indexes) =>
        applyEdits(movePest(catalog, cropId, kind, ...indexes))
      }
    />
  );
};

export default CropPestList;

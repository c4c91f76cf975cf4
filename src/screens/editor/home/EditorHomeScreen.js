import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import IconButton from '../../../components/IconButton';
import { moveCrop } from '../../../domain/editing/reorder';
import { selectPublishedBundle } from '../../../store/bundle';
import EditorList from '../catalog/EditorList';
import ListScreen from '../catalog/ListScreen';
import RowThumbnail from '../catalog/RowThumbnail';
import { useDeletion } from '../catalog/useDeletion';
import { useDraftEditing } from '../catalog/useDraftEditing';
import HomeMenu from './HomeMenu';
import InterruptedForms from './InterruptedForms';

const EditorHomeScreen = ({ navigation }) => {
  const { t } = useTranslation('editor');
  const { version } = useSelector(selectPublishedBundle);
  const { catalog, applyEdits } = useDraftEditing();
  const { requestCropDeletion } = useDeletion();

  const rows = catalog.getCrops().map(crop => ({
    key: crop.id,
    title: crop.name,
    subtitle: [
      t('lists.pestCount', { count: catalog.getCropPests(crop.id).length }),
      t('lists.productCount', {
        count: catalog.getCropProducts(crop.id).length,
      }),
    ].join(' · '),
    leading: (
      <RowThumbnail mediaKey={crop.imageKey} kind="crop" cropName={crop.name} />
    ),
    onPress: () => navigation.navigate('EditorCrop', { cropId: crop.id }),
    onEdit: () => navigation.navigate('CropForm', { cropId: crop.id }),
    onDelete: () => requestCropDeletion(crop),
  }));

  return (
    <ListScreen
      isBarPinned
      title={t('home.title')}
      subtitle={
        version > 0
          ? t('home.version', { version })
          : t('home.nothingPublished')
      }
      actions={
        <IconButton
          variant="header"
          icon="eye-outline"
          label={t('home.preview')}
          onPress={() => navigation.navigate('Preview')}
        />
      }
    >
      <EditorList
        rows={rows}
        textKey="crops"
        icon="nutrition-outline"
        header={<InterruptedForms />}
        footer={<HomeMenu />}
        onAdd={() => navigation.navigate('CropForm')}
        onMove={(...indexes) => applyEdits(moveCrop(catalog, ...indexes))}
      />
    </ListScreen>
  );
};

export default EditorHomeScreen;

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import Card from '../../../components/Card';
import ListRow from '../../../components/ListRow';
import SegmentedControl from '../../../components/SegmentedControl';
import { selectDraftCatalog } from '../../../store/draft';
import EfficacyGrid from './EfficacyGrid';
import ListScreen from './ListScreen';
import ProductList from './ProductList';
import RowThumbnail from './RowThumbnail';
import { useBackWhenMissing } from './useBackWhenMissing';

const TABS = ['ingredients', 'products'];

const PestScreen = ({ navigation, route }) => {
  const { t } = useTranslation('editor');
  const { pestId, initialTab = TABS[0] } = route.params;
  const catalog = useSelector(selectDraftCatalog);
  const [tab, setTab] = useState(initialTab);
  const pest = catalog.getPest(pestId);
  useBackWhenMissing(pest);
  if (!pest) {
    return null;
  }

  const editCard = (
    <Card style={styles.editCard}>
      <ListRow
        leading={
          <RowThumbnail
            mediaKey={catalog.getPestThumbnailKey(pest)}
            kind={pest.kind}
          />
        }
        title={t('forms.pest.edit')}
        subtitle={t(
          catalog.getPestContent(pestId)?.overview
            ? 'lists.pestDetails'
            : 'lists.needsOverview',
        )}
        onPress={() => navigation.navigate('PestForm', { pestId })}
      />
    </Card>
  );

  const tabOptions = TABS.map(value => ({
    value,
    label: t(`lists.${value}.title`),
  }));
  return (
    <ListScreen
      title={pest.name}
      subtitle={`${catalog.getCrop(pest.cropId).name} · ${t(
        `common:kind.${pest.kind}`,
      )}`}
      tabs={
        <SegmentedControl
          variant="header"
          label={pest.name}
          options={tabOptions}
          value={tab}
          onChange={setTab}
        />
      }
    >
      {tab === 'products' ? (
        <ProductList cropId={pest.cropId} pest={pest} header={editCard} />
      ) : (
        <EfficacyGrid pest={pest} header={editCard} />
      )}
    </ListScreen>
  );
};

const styles = StyleSheet.create({
  editCard: { paddingVertical: 10 },
});

export default PestScreen;

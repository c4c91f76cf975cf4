import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Header from '../../../components/Header';
import Screen from '../../../components/Screen';
import SegmentedControl from '../../../components/SegmentedControl';
import { useCatalog } from '../../../hooks/useCatalog';
import { useDevice } from '../../../hooks/useServices';
import GalleryPage from './GalleryPage';
import GalleryViewer from './GalleryViewer';
import MorePage from './MorePage';
import SummaryPage from './SummaryPage';

const PAGES = [
  { name: 'summary', Page: SummaryPage },
  { name: 'gallery', Page: GalleryPage },
  { name: 'more', Page: MorePage },
];

const PestDetailScreen = ({ route }) => {
  const { t } = useTranslation('reader');
  const { Pager } = useDevice();
  const catalog = useCatalog();
  const [pageIndex, setPageIndex] = useState(0);
  const [viewerIndex, setViewerIndex] = useState(null);
  const pest = catalog.getPest(route.params.pestId);
  const images = catalog.getPestImages(pest.id);
  const content = catalog.getPestContent(pest.id) ?? {};

  const subtitle = (
    <>
      {pest.scientificName ? (
        <AppText variant="detail" color="onPrimaryMuted" isItalic>
          {pest.scientificName} ·{' '}
        </AppText>
      ) : null}
      {catalog.getCrop(pest.cropId).name}
    </>
  );

  return (
    <Screen>
      <Header title={pest.name} subtitle={subtitle}>
        <SegmentedControl
          variant="header"
          options={PAGES.map(({ name }, index) => ({
            value: index,
            label: t(`pest.pages.${name}`),
          }))}
          value={pageIndex}
          onChange={setPageIndex}
        />
      </Header>
      <Pager pageIndex={pageIndex} onPageChange={setPageIndex}>
        {PAGES.map(({ name, Page }, index) => (
          <View
            key={name}
            aria-hidden={index !== pageIndex}
            collapsable={false}
            style={styles.page}
          >
            <Page
              pest={pest}
              content={content}
              images={images}
              isActive={index === pageIndex}
              onOpenImage={setViewerIndex}
            />
          </View>
        ))}
      </Pager>
      {viewerIndex !== null && images[viewerIndex] && (
        <GalleryViewer
          images={images}
          index={viewerIndex}
          onIndexChange={setViewerIndex}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({ page: { width: '100%', height: '100%' } });

export default PestDetailScreen;

import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import DirectionsSummary from '../../../components/DirectionsSummary';
import Divider from '../../../components/Divider';
import EmptyState from '../../../components/EmptyState';
import Header from '../../../components/Header';
import LabelNotice from '../../../components/LabelNotice';
import ProductSheet from '../../../components/ProductSheet';
import ProductTraits from '../../../components/ProductTraits';
import Screen from '../../../components/Screen';
import { getProductListings } from '../../../domain/search/listings';
import { useCatalog } from '../../../hooks/useCatalog';
import { useContentStyle } from '../../../hooks/useContentStyle';
import ListingCard from './ListingCard';
import PestChips from './PestChips';

/** Each crop that a product name is listed for, with that crop's directions. */
const ProductListingsScreen = ({ navigation, route }) => {
  const { t } = useTranslation('reader');
  const catalog = useCatalog();
  const contentStyle = useContentStyle();
  const [sheetProps, setSheetProps] = useState(null);
  const { productName, firstCropId } = route.params;
  const listings = useMemo(
    () => getProductListings(catalog, productName, firstCropId),
    [catalog, firstCropId, productName],
  );
  const cropCount = new Set(listings.map(listing => listing.crop)).size;

  const renderListing = ({ item: { crop, product, pests } }) => (
    <ListingCard
      crop={crop}
      accessory={
        pests.length > 0 && (
          <Button
            variant="tinted"
            isCompact
            label={t('search.details')}
            aria-label={t('search.detailsFor', { crop: crop.name })}
            onPress={() =>
              setSheetProps({ productId: product.id, pestId: pests[0].id })
            }
          />
        )
      }
    >
      <ProductTraits product={product} kind={pests[0]?.kind} />
      <DirectionsSummary product={product} />
      <Divider />
      <AppText variant="detail" color="textSecondary">
        {t(pests.length > 0 ? 'product.listedFor' : 'search.noPests')}
      </AppText>
      <PestChips pests={pests} />
    </ListingCard>
  );

  return (
    <Screen>
      <Header
        title={productName}
        subtitle={t('search.cropCount', { count: cropCount })}
      />
      <FlatList
        data={listings}
        keyExtractor={({ crop, product }) => `${crop.id} ${product.id}`}
        renderItem={renderListing}
        initialNumToRender={3}
        ListEmptyComponent={
          <EmptyState
            icon="pricetag-outline"
            title={t('search.productRemoved')}
            actionLabel={t('search.backToSearch')}
            onAction={() => navigation.goBack()}
          />
        }
        ListFooterComponent={
          <LabelNotice cropId={cropCount === 1 ? listings[0].crop.id : null} />
        }
        contentContainerStyle={contentStyle}
      />
      {sheetProps && (
        <ProductSheet {...sheetProps} onClose={() => setSheetProps(null)} />
      )}
    </Screen>
  );
};

export default ProductListingsScreen;

import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import GroupBadges from '../../../components/GroupBadges';
import Header from '../../../components/Header';
import Icon from '../../../components/Icon';
import LabelNotice from '../../../components/LabelNotice';
import ListRow from '../../../components/ListRow';
import RatingText from '../../../components/RatingText';
import Screen from '../../../components/Screen';
import WrapRow from '../../../components/WrapRow';
import {
  getIngredientListings,
  getListedGroups,
} from '../../../domain/search/listings';
import { useCatalog } from '../../../hooks/useCatalog';
import { useContentStyle } from '../../../hooks/useContentStyle';
import { formatIngredientDetails } from '../../../i18n/format';
import ListingCard from './ListingCard';

const IngredientSummary = ({ ingredient }) => {
  const { t } = useTranslation('reader');
  const catalog = useCatalog();
  const pests = catalog.getIngredientPests(ingredient.id);
  const groups = getListedGroups(catalog, ingredient, pests);
  return (
    <View style={styles.summary}>
      <WrapRow>
        <GroupBadges groups={groups} />
        <AppText variant="label" style={styles.details}>
          {formatIngredientDetails(ingredient, groups)}
        </AppText>
      </WrapRow>
      <AppText variant="detail" color="textSecondary">
        {t('search.choosePest')}
      </AppText>
    </View>
  );
};

/** An ingredient's rating for each pest, by crop. A pest leads to its products. */
const IngredientListingsScreen = ({ navigation, route }) => {
  const { t } = useTranslation('reader');
  const catalog = useCatalog();
  const contentStyle = useContentStyle();
  const { ingredientId, firstCropId } = route.params;
  const ingredient = catalog.getIngredient(ingredientId);
  const listings = useMemo(
    () => getIngredientListings(catalog, ingredientId, firstCropId),
    [catalog, firstCropId, ingredientId],
  );

  const renderListing = ({ item: { crop, targets } }) => (
    <ListingCard crop={crop}>
      <View>
        {targets.map(({ pest, rating }) => (
          <ListRow
            key={pest.id}
            title={pest.name}
            trailing={
              <>
                <RatingText rating={rating} />
                <Icon name="chevron-forward" size={18} />
              </>
            }
            onPress={() =>
              navigation.navigate('IngredientProducts', {
                pestId: pest.id,
                ingredientId,
              })
            }
          />
        ))}
      </View>
    </ListingCard>
  );

  return (
    <Screen>
      <Header
        title={ingredient.name}
        subtitle={t('search.cropCount', { count: listings.length })}
      />
      <FlatList
        data={listings}
        keyExtractor={listing => listing.crop.id}
        renderItem={renderListing}
        initialNumToRender={3}
        ListHeaderComponent={<IngredientSummary ingredient={ingredient} />}
        ListFooterComponent={<LabelNotice />}
        contentContainerStyle={contentStyle}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  summary: { gap: 6, paddingHorizontal: 4 },
  details: { flexShrink: 1 },
});

export default IngredientListingsScreen;

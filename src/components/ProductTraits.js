import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { hasUnknownGroup } from '../domain/spray/rotation';
import { getIngredientNames } from '../domain/tables';
import { useCatalog } from '../hooks/useCatalog';
import AppText from './AppText';
import Badge from './Badge';
import GroupBadges from './GroupBadges';
import WrapRow from './WrapRow';

/** A product's groups and ingredients, and whether it is organic or restricted. */
const ProductTraits = ({ product, kind }) => {
  const { t } = useTranslation('reader');
  const catalog = useCatalog();
  return (
    <WrapRow gap={6}>
      <GroupBadges
        groups={catalog.getProductGroups(product.id, kind)}
        hasUnknownGroup={hasUnknownGroup(
          catalog.getProductIngredients(product.id),
        )}
      />
      <AppText variant="detail" color="textSecondary" style={styles.names}>
        {getIngredientNames(catalog, product.id)}
      </AppText>
      {product.organic && (
        <Badge tone="success" icon="leaf" label={t('tables.organic')} />
      )}
      {product.restrictedUse && (
        <Badge
          tone="danger"
          icon="warning"
          label={t('product.restrictedUse')}
        />
      )}
    </WrapRow>
  );
};

const styles = StyleSheet.create({
  names: { flexShrink: 1 },
});

export default ProductTraits;

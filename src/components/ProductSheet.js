import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getPhi, getRei } from '../domain/intervals';
import { useCatalog, useIsPreview } from '../hooks/useCatalog';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { useToast } from '../hooks/useToast';
import { formatIngredientDetails, formatLabelText } from '../i18n/format';
import { GAP, RADII, createStylesHook } from '../theme';
import AppText from './AppText';
import Badge from './Badge';
import Button from './Button';
import Divider from './Divider';
import GroupBadges from './GroupBadges';
import IntervalText from './IntervalText';
import LabelNotice from './LabelNotice';
import RatingText from './RatingText';
import Sheet from './Sheet';
import ToxicityBadge from './ToxicityBadge';
import WrapRow from './WrapRow';

const Direction = ({ label, children }) => (
  <View accessible style={useStyles().direction}>
    <AppText variant="detail" color="textSecondary">
      {label}
    </AppText>
    {children}
  </View>
);

const Fact = ({ label, detail, value, children }) => {
  const styles = useStyles();
  return (
    <View accessible style={styles.fact}>
      <View style={styles.factLabel}>
        <AppText variant="value">{label}</AppText>
        {detail && (
          <AppText variant="detail" color="textSecondary">
            {detail}
          </AppText>
        )}
      </View>
      {children ?? (
        <AppText variant="label" style={styles.factValue}>
          {value}
        </AppText>
      )}
    </View>
  );
};

const Directions = ({ product }) => {
  const { t } = useTranslation('reader');
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.directions}>
      <Direction label={t('product.rate')}>
        <AppText variant="heading">{formatLabelText(product.rateText)}</AppText>
      </Direction>
      <View style={isLargeText ? styles.directions : styles.intervals}>
        <Direction label={t('product.phi')}>
          <IntervalText interval={getPhi(product)} variant="heading" />
        </Direction>
        <Direction label={t('product.rei')}>
          <IntervalText interval={getRei(product)} variant="heading" />
        </Direction>
      </View>
    </View>
  );
};

const Ingredients = ({ productId, kind }) => {
  const catalog = useCatalog();
  return catalog.getProductIngredients(productId).map(ingredient => {
    const groups = catalog.getIngredientGroups(ingredient, kind);
    return (
      <Fact
        key={ingredient.id}
        label={ingredient.name}
        detail={formatIngredientDetails(ingredient, groups) || null}
      >
        <GroupBadges groups={groups} />
      </Fact>
    );
  });
};

const LabelFacts = ({ product }) => {
  const { t } = useTranslation('reader');
  const seeLabel = t('common:seeLabel');
  const restrictedUse = product.restrictedUse
    ? t('common:yes')
    : t('common:no');
  return (
    <>
      <Fact label={t('product.toxicity')}>
        <ToxicityBadge toxicity={product.toxicity} />
      </Fact>
      <Fact label={t('product.beeToxicity')}>
        <ToxicityBadge toxicity={product.beeToxicity} />
      </Fact>
      <Fact
        label={t('product.maxApplicationCount')}
        value={product.maxApplicationCount ?? seeLabel}
      />
      <Fact
        label={t('product.maxSeasonAmount')}
        value={formatLabelText(product.maxSeasonAmount)}
      />
      <Fact
        label={t('product.restrictedUse')}
        value={
          typeof product.restrictedUse === 'boolean' ? restrictedUse : seeLabel
        }
      />
      <Fact
        label={t('product.epaNumber')}
        value={formatLabelText(product.epaNumber)}
      />
    </>
  );
};

const Efficacies = ({ productId, pests }) => {
  const { t } = useTranslation('reader');
  const catalog = useCatalog();
  return pests.map(pest => {
    const efficacy = catalog.getProductEfficacy(productId, pest.id);
    return (
      <Fact
        key={pest.id}
        label={pest.name}
        detail={
          efficacy &&
          t('product.ratingSource', { name: efficacy.ingredient.name })
        }
      >
        <RatingText rating={efficacy?.rating ?? null} />
      </Fact>
    );
  });
};

/**
 * Everything known about a product on the crop of `pestId`. `recordParams` are
 * added to those of the spray record form.
 */
const ProductSheet = ({ productId, pestId, recordParams, onClose }) => {
  const { t } = useTranslation('reader');
  const catalog = useCatalog();
  const isPreview = useIsPreview();
  const navigation = useNavigation();
  const product = catalog.getProduct(productId);
  const pest = catalog.getPest(pestId);
  const showToast = useToast();
  // An update can also move the row to another crop, with that crop's directions.
  const isRemoved =
    !product || !catalog.getProductCropIds(product).includes(pest?.cropId);

  useEffect(() => {
    if (isRemoved) {
      showToast({ message: t('main.removed.product') });
      onClose();
    }
  }, [isRemoved, onClose, showToast, t]);

  if (isRemoved) {
    return null;
  }
  const { cropId, kind } = pest;
  const pests = catalog.getProductCropPests(productId, cropId);

  const recordSpray = () => {
    onClose();
    navigation.navigate('SprayRecordForm', {
      productId,
      pestId: pests.includes(pest) ? pestId : pests[0]?.id,
      ...recordParams,
    });
  };

  return (
    <Sheet
      title={product.name}
      subtitle={t('product.directionsFor', {
        crop: catalog.getCrop(cropId).name,
      })}
      onClose={onClose}
      footer={
        !isPreview && (
          <Button
            icon="clipboard-outline"
            label={t('product.recordSpray')}
            onPress={recordSpray}
          />
        )
      }
    >
      <WrapRow>
        {product.organic ? (
          <Badge tone="success" icon="leaf" label={t('tables.organic')} />
        ) : (
          <Badge icon="flask" label={t('tables.conventional')} />
        )}
        {product.restrictedUse && (
          <Badge
            tone="danger"
            icon="warning"
            label={t('product.restrictedUse')}
          />
        )}
      </WrapRow>
      <Directions product={product} />
      <Ingredients productId={productId} kind={kind} />
      <Divider />
      <LabelFacts product={product} />
      <Divider />
      <AppText role="heading" variant="item">
        {t('product.listedFor')}
      </AppText>
      <Efficacies productId={productId} pests={pests} />
      <Divider />
      <LabelNotice cropId={cropId} />
    </Sheet>
  );
};

const useStyles = createStylesHook(colors => ({
  directions: { gap: 8 },
  intervals: { flexDirection: 'row', gap: 8 },
  direction: {
    flexGrow: 1,
    flexShrink: 1,
    padding: GAP,
    borderRadius: RADII.field,
    backgroundColor: colors.tint,
  },
  fact: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  factLabel: { flex: 1 },
  factValue: { maxWidth: '55%', textAlign: 'right' },
}));

export default ProductSheet;

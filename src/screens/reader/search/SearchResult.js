import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import GroupBadges from '../../../components/GroupBadges';
import Icon from '../../../components/Icon';
import IconTile from '../../../components/IconTile';
import MediaImage from '../../../components/MediaImage';
import Touchable from '../../../components/Touchable';
import WrapRow from '../../../components/WrapRow';
import { sortCrops } from '../../../domain/search/listings';
import { getExcerpt } from '../../../domain/search/pestText';
import { getIngredientNames } from '../../../domain/tables';
import { useCatalog } from '../../../hooks/useCatalog';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { formatGroups } from '../../../i18n/format';
import { GAP, RADII, createStylesHook } from '../../../theme';

const PICTURE_SIZE = 48;
const TYPE_ICONS = {
  ingredient: 'flask-outline',
  product: 'pricetag-outline',
  group: 'sync-outline',
};

const Picture = ({ entry: { type, pest } }) => {
  const styles = useStyles();
  const catalog = useCatalog();
  return pest ? (
    <MediaImage
      mediaKey={catalog.getPestThumbnailKey(pest)}
      kind={pest.kind}
      style={styles.picture}
    />
  ) : (
    <IconTile icon={TYPE_ICONS[type]} size={PICTURE_SIZE} />
  );
};

const Excerpt = ({ pestId, terms }) => {
  const styles = useStyles();
  const catalog = useCatalog();
  const isLargeText = useIsLargeText();
  const segments = useMemo(
    () => getExcerpt(catalog, pestId, terms),
    [catalog, pestId, terms],
  );
  return (
    segments.length > 0 && (
      <AppText variant="value" numberOfLines={isLargeText ? 6 : 3}>
        {segments.map(({ text, isMatch }, index) =>
          isMatch ? (
            <AppText key={index} variant="label" style={styles.match}>
              {text}
            </AppText>
          ) : (
            text
          ),
        )}
      </AppText>
    )
  );
};

const describeEntry = (t, catalog, { type, pest, product, group, members }) => {
  switch (type) {
    case 'pest':
      return [t(`common:kind.${pest.kind}`), pest.scientificName?.trim()];
    case 'product':
      return [t('search.product'), getIngredientNames(catalog, product.id)];
    case 'group':
      return [
        formatGroups([group]),
        t('search.ingredientCount', { count: members.length }),
      ];
    default:
      return [t('search.ingredient')];
  }
};

/** One search result. `terms` are the words that matched in a pest's text. */
const SearchResult = ({ entry, terms, cropId, onOpen }) => {
  const { t } = useTranslation('reader');
  const styles = useStyles();
  const catalog = useCatalog();
  const isLargeText = useIsLargeText();
  const groups = entry.group ? [entry.group] : entry.groups;
  const Container = onOpen ? Touchable : View;
  return (
    <Container
      testID="search-result"
      onPress={onOpen && (() => onOpen(entry))}
      style={styles.row}
    >
      {!isLargeText && <Picture entry={entry} />}
      <View style={styles.text}>
        <WrapRow gap={6}>
          <AppText variant="item" style={styles.name}>
            {entry.name}
          </AppText>
          {groups && <GroupBadges groups={groups} />}
        </WrapRow>
        <AppText variant="badge" color="action">
          {sortCrops(catalog, entry.cropIds, cropId)
            .map(crop => crop.name)
            .join(', ')}
        </AppText>
        {terms ? (
          <Excerpt pestId={entry.pest.id} terms={terms} />
        ) : (
          <AppText variant="detail" color="textSecondary">
            {describeEntry(t, catalog, entry).filter(Boolean).join(' · ')}
          </AppText>
        )}
      </View>
      {onOpen && (
        <Icon name="chevron-forward" size={18} style={styles.chevron} />
      )}
    </Container>
  );
};

const useStyles = createStylesHook(colors => ({
  row: { flexDirection: 'row', gap: GAP, padding: GAP },
  picture: {
    width: PICTURE_SIZE,
    height: PICTURE_SIZE,
    borderRadius: RADII.control,
  },
  text: { flex: 1, gap: 2 },
  name: { flexShrink: 1 },
  match: { backgroundColor: colors.warningTint },
  chevron: { alignSelf: 'center' },
}));

export default memo(SearchResult);

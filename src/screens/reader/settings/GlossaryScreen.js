import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Header from '../../../components/Header';
import RatingText, { RATING_SYMBOLS } from '../../../components/RatingText';
import Screen from '../../../components/Screen';
import ScreenScrollView from '../../../components/ScreenScrollView';
import SectionCard from '../../../components/SectionCard';
import { sortBy } from '../../../domain/sorting';
import { formatRating } from '../../../i18n/format';

const TERM_ICONS = {
  phi: 'basket-outline',
  rei: 'hand-left-outline',
  efficacy: 'ribbon-outline',
  group: 'sync-outline',
  eiq: 'earth-outline',
  toxicity: 'warning-outline',
  seeLabel: 'document-text-outline',
};

const RatingScale = () =>
  RATING_SYMBOLS.map((symbol, rating) => (
    <View key={symbol} style={styles.rating}>
      <AppText variant="label">{formatRating(rating)}</AppText>
      <RatingText rating={rating} />
    </View>
  )).reverse();

/** The term in `route.params.term`, from a table's header, comes first. */
const GlossaryScreen = ({ route }) => {
  const { t } = useTranslation('reader');
  const terms = sortBy(Object.keys(TERM_ICONS), term =>
    term === route.params?.term ? 0 : 1,
  );
  return (
    <Screen>
      <Header title={t('glossary.title')} subtitle={t('glossary.subtitle')} />
      <ScreenScrollView>
        {terms.map(term => (
          <SectionCard
            key={term}
            icon={TERM_ICONS[term]}
            title={t(`glossary.${term}.title`)}
          >
            <AppText>{t(`glossary.${term}.text`)}</AppText>
            {term === 'efficacy' && <RatingScale />}
          </SectionCard>
        ))}
      </ScreenScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  rating: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    alignItems: 'center',
  },
});

export default GlossaryScreen;

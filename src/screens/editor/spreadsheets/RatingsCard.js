import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import SectionCard from '../../../components/SectionCard';
import { formatRating } from '../../../i18n/format';
import MappingRow from './MappingRow';
import RatingScaleField from './RatingScaleField';

const RATINGS = [4, 3, 2, 1, 0, null];

export const formatRatingStep = rating =>
  rating === null ? formatRating(null) : `${rating} · ${formatRating(rating)}`;

const RatingsCard = ({ session }) => {
  const { t } = useTranslation('editor');
  const { layout, options, isBusy, changeLayout } = session;
  const ratingOptions = RATINGS.map(value => ({
    value,
    label: formatRatingStep(value),
  }));
  return (
    <SectionCard icon="star-outline" title={t('spreadsheets.ratings.title')}>
      <AppText variant="value" color="textSecondary">
        {t('spreadsheets.ratings.introduction')}
      </AppText>
      {layout.ratingScale !== null && !layout.isRatingScaleAmbiguous && (
        <RatingScaleField session={session} />
      )}
      {layout.ratings.map(({ text, rating, isRecognized, count }) => (
        <MappingRow
          key={text}
          title={text}
          detail={t('spreadsheets.ratings.cellCount', { count })}
          valueLabel={
            isRecognized
              ? formatRatingStep(rating)
              : t('spreadsheets.ratings.unrecognized')
          }
          tone={isRecognized ? 'info' : 'danger'}
          options={ratingOptions}
          value={isRecognized ? rating : undefined}
          disabled={isBusy}
          onChange={value =>
            changeLayout({ ratings: { ...options.ratings, [text]: value } })
          }
        />
      ))}
    </SectionCard>
  );
};

export default RatingsCard;

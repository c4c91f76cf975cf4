import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Field from '../../../components/Field';
import SectionCard from '../../../components/SectionCard';
import SegmentedControl from '../../../components/SegmentedControl';
import { formatRating } from '../../../i18n/format';
import MappingRow from './MappingRow';

const RATINGS = [4, 3, 2, 1, 0, null];
const SCALE_OPTIONS = [4, 5].map(value => ({ value, label: `0–${value}` }));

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
      {layout.ratingScale !== null && (
        <Field label={t('spreadsheets.ratings.scale')}>
          <SegmentedControl
            label={t('spreadsheets.ratings.scale')}
            options={SCALE_OPTIONS}
            value={layout.ratingScale}
            onChange={ratingScale => changeLayout({ ratingScale })}
          />
        </Field>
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

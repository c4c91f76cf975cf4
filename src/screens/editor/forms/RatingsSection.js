import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../../components/Button';
import ListRow from '../../../components/ListRow';
import OptionSheet from '../../../components/OptionSheet';
import SectionCard from '../../../components/SectionCard';
import { formatRating } from '../../../i18n/format';
import RatingPicker from '../catalog/RatingPicker';

// A widely used ingredient has dozens of pests, which would slow the form's opening.
const COLLAPSED_ROW_COUNT = 5;

/** One ingredient's row of the efficacy grid: a rating for each of its pests. */
const RatingsSection = ({ control, catalog }) => {
  const { t } = useTranslation('editor');
  const { field } = useController({ control, name: 'ratings' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isExpanded, setIsExpanded] = useState(false);
  const ratings = field.value;
  const visibleRatings = isExpanded
    ? ratings
    : ratings.slice(0, COLLAPSED_ROW_COUNT);

  const changeRating = (pestId, rating) =>
    field.onChange(
      ratings.map(item => (item.pestId === pestId ? { pestId, rating } : item)),
    );

  const getPestOptions = () =>
    catalog.getCrops().flatMap(crop =>
      catalog
        .getCropPests(crop.id)
        .filter(pest => ratings.every(item => item.pestId !== pest.id))
        .map(pest => ({ value: pest.id, label: pest.name, detail: crop.name })),
    );

  const renderRating = ({ pestId, rating }) => {
    const pest = catalog.getPest(pestId);
    const cropName = catalog.getCrop(pest.cropId).name;
    return (
      <View key={pestId}>
        <ListRow
          title={pest.name}
          subtitle={`${cropName} · ${formatRating(rating)}`}
        />
        <RatingPicker
          id={pestId}
          subject={`${pest.name}, ${cropName}`}
          value={rating}
          onChange={changeRating}
        />
      </View>
    );
  };

  return (
    <SectionCard icon="grid-outline" title={t('fields.rating')}>
      <Button
        isCompact
        variant="tinted"
        icon="add"
        label={t('forms.ingredient.ratePest')}
        onPress={() => setIsSheetOpen(true)}
      />
      {visibleRatings.map(renderRating)}
      {visibleRatings.length < ratings.length && (
        <Button
          isCompact
          variant="text"
          label={t('forms.ingredient.showAllPests', { total: ratings.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {isSheetOpen && (
        <OptionSheet
          title={t('forms.ingredient.ratePest')}
          options={getPestOptions()}
          onSelect={pestId =>
            field.onChange([{ pestId, rating: null }, ...ratings])
          }
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </SectionCard>
  );
};

export default RatingsSection;

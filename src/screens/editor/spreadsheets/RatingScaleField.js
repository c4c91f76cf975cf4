import { useTranslation } from 'react-i18next';
import Field from '../../../components/Field';
import SegmentedControl from '../../../components/SegmentedControl';

const SCALE_OPTIONS = [4, 5].map(value => ({ value, label: `0–${value}` }));

/** Nothing is preselected for a file that fits both scales. */
const RatingScaleField = ({ session }) => {
  const { t } = useTranslation('editor');
  const { layout, options, changeLayout } = session;
  const isAmbiguous = layout.isRatingScaleAmbiguous;
  const label = t('spreadsheets.ratings.scale');
  return (
    <Field
      label={label}
      hint={isAmbiguous ? t('spreadsheets.ratings.scaleHint') : null}
    >
      <SegmentedControl
        label={label}
        options={SCALE_OPTIONS}
        value={isAmbiguous ? options.ratingScale : layout.ratingScale}
        onChange={ratingScale => changeLayout({ ratingScale })}
      />
    </Field>
  );
};

export default RatingScaleField;

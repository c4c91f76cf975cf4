import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Field from '../../../components/Field';
import SectionCard from '../../../components/SectionCard';
import SegmentedControl from '../../../components/SegmentedControl';
import SelectField from '../../../components/SelectField';
import SwitchRow from '../../../components/SwitchRow';
import { PEST_KINDS } from '../../../constants/kinds';
import { getNeededChoices } from '../../../domain/spreadsheets/importChoices';
import { selectDraftCatalog } from '../../../store/draft';
import NameField from './NameField';
import RatingScaleField from './RatingScaleField';

const HEADING_FIELDS = [null, 'crop', 'pest'];

/** The choices that stand in for what the file does not say. */
const SubjectCard = ({ session }) => {
  const { t } = useTranslation('editor');
  const { layout, options, setOptions } = session;
  const catalog = useSelector(selectDraftCatalog);
  const choices = getNeededChoices(layout, options);
  const crop = catalog.getCrops().find(({ name }) => name === options.crop);
  const hasHeadings = layout.headings.length > 0;
  const lacksIngredients = layout.problems.some(
    ({ code }) => code === 'no_ingredient_column',
  );
  const switchNames = [
    layout.hasBlankCells && 'fillBlankCells',
    lacksIngredients && 'productAsIngredient',
  ].filter(Boolean);

  if (choices.length + switchNames.length === 0 && !hasHeadings) {
    return null;
  }
  return (
    <SectionCard icon="leaf-outline" title={t('spreadsheets.subject.title')}>
      {hasHeadings && (
        <SelectField
          label={t('spreadsheets.subject.headings.label')}
          hint={layout.headings.join(' · ')}
          options={HEADING_FIELDS.map(value => ({
            value,
            label: t(`spreadsheets.subject.headings.${value ?? 'none'}`),
          }))}
          value={options.headingField ?? null}
          onChange={headingField => setOptions({ headingField })}
        />
      )}
      {choices.includes('crop') && (
        <NameField
          field="crop"
          rows={catalog.getCrops()}
          name={options.crop}
          onChange={name => setOptions({ crop: name })}
        />
      )}
      {choices.includes('pest') && (
        <NameField
          field="pest"
          rows={crop ? catalog.getCropPests(crop.id) : []}
          name={options.pest}
          onChange={(name, pest) =>
            setOptions({ pest: name, kind: pest?.kind ?? options.kind })
          }
        />
      )}
      {choices.includes('kind') && (
        <Field label={t('spreadsheets.subject.kind')}>
          <SegmentedControl
            label={t('spreadsheets.subject.kind')}
            options={PEST_KINDS.map(value => ({
              value,
              label: t(`common:kind.${value}`),
            }))}
            value={options.kind ?? layout.suggestedKind}
            onChange={kind => setOptions({ kind })}
          />
        </Field>
      )}
      {choices.includes('ratingScale') && (
        <RatingScaleField session={session} />
      )}
      {switchNames.map(name => (
        <SwitchRow
          key={name}
          label={t(`spreadsheets.subject.${name}.label`)}
          hint={t(`spreadsheets.subject.${name}.hint`)}
          value={Boolean(options[name])}
          onChange={value => setOptions({ [name]: value })}
        />
      ))}
    </SectionCard>
  );
};

export default SubjectCard;

import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import SectionCard from '../../../components/SectionCard';
import { formatField } from './formatProblem';
import MappingRow from './MappingRow';

const FIELDS = [
  null,
  'product',
  'ingredient',
  'rateText',
  'phi',
  'rei',
  'efficacy',
  'pestRating',
  'group',
  'crop',
  'pest',
  'kind',
  'organic',
  'fieldEIQ',
  'toxicity',
  'beeToxicity',
  'phiNote',
  'reiNote',
  'rateUnit',
  'formulation',
  'scheme',
  'maxApplicationCount',
  'maxSeasonAmount',
  'restrictedUse',
  'epaNumber',
  'productAndIngredient',
  'ingredientAndProduct',
  'phiAndRei',
  'reiAndPhi',
  'cropId',
  'pestId',
  'productId',
  'ingredientId',
];

const ColumnsCard = ({ session }) => {
  const { t } = useTranslation('editor');
  const { layout, options, isBusy, changeLayout } = session;
  const fieldOptions = FIELDS.map(value => ({
    value,
    label: formatField(value),
  }));
  return (
    <SectionCard icon="grid-outline" title={t('spreadsheets.columns.title')}>
      <AppText variant="value" color="textSecondary">
        {t('spreadsheets.columns.introduction')}
      </AppText>
      {layout.columns.map(({ index, letter, header, field, samples }) => (
        <MappingRow
          key={index}
          title={header ? `${letter} · ${header}` : letter}
          detail={samples.join(' · ') || t('spreadsheets.columns.empty')}
          valueLabel={formatField(field)}
          tone={field ? 'info' : 'warning'}
          options={fieldOptions}
          value={field}
          disabled={isBusy}
          onChange={value =>
            changeLayout({ columns: { ...options.columns, [index]: value } })
          }
        />
      ))}
    </SectionCard>
  );
};

export default ColumnsCard;

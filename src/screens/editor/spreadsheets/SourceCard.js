import { useTranslation } from 'react-i18next';
import Badge from '../../../components/Badge';
import Button from '../../../components/Button';
import SectionCard from '../../../components/SectionCard';
import SelectField from '../../../components/SelectField';
import WrapRow from '../../../components/WrapRow';

const MIN_HEADER_ROW_CHOICES = 12;
// These choices refer to the columns and values of one table.
const TABLE_OPTIONS = { columns: {}, ratings: {}, ratingScale: null };

/** Which table of the file is read. */
const SourceCard = ({ session }) => {
  const { t } = useTranslation('editor');
  const { layout, isBusy, changeLayout, pickFile } = session;
  const rowOptions = Array.from(
    { length: Math.max(MIN_HEADER_ROW_CHOICES, layout.headerRow) },
    (_, index) => ({
      value: index + 1,
      label: t('spreadsheets.location.row', { row: index + 1 }),
    }),
  );
  return (
    <SectionCard
      icon="document-text-outline"
      title={t('spreadsheets.source.title')}
      accessory={
        <Button
          variant="tinted"
          isCompact
          label={t('spreadsheets.source.change')}
          aria-label={t('spreadsheets.source.changeFile')}
          disabled={isBusy}
          onPress={pickFile}
        />
      }
    >
      <WrapRow>
        <Badge label={t('spreadsheets.rowCount', { count: layout.rowCount })} />
        <Badge label={t(`spreadsheets.source.shapes.${layout.shape}`)} />
      </WrapRow>
      {layout.sheets.length > 1 && (
        <SelectField
          label={t('spreadsheets.source.sheet')}
          options={layout.sheets.map(name => ({ value: name, label: name }))}
          value={layout.sheet}
          disabled={isBusy}
          onChange={sheet =>
            changeLayout({ ...TABLE_OPTIONS, sheet, headerRow: null })
          }
        />
      )}
      <SelectField
        label={t('spreadsheets.source.headerRow')}
        options={rowOptions}
        value={layout.headerRow}
        disabled={isBusy}
        onChange={headerRow => changeLayout({ ...TABLE_OPTIONS, headerRow })}
      />
    </SectionCard>
  );
};

export default SourceCard;

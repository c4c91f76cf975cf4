import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import Field from '../../../components/Field';
import Header from '../../../components/Header';
import Notice from '../../../components/Notice';
import Screen from '../../../components/Screen';
import ScreenScrollView from '../../../components/ScreenScrollView';
import SectionCard from '../../../components/SectionCard';
import SegmentedControl from '../../../components/SegmentedControl';
import SelectField from '../../../components/SelectField';
import { getSprayTables } from '../../../domain/spreadsheets/importChanges';
import { useDevice } from '../../../hooks/useServices';
import { fetchExport } from '../../../services/api/spreadsheets';
import { shareSpreadsheet } from '../../../services/spreadsheetFiles';
import { selectDraftCatalog } from '../../../store/draft';
import ActionBar from './ActionBar';
import { useLatestTask } from './useLatestTask';

const FORMAT_OPTIONS = [
  { value: 'xlsx', label: 'Excel (XLSX)' },
  { value: 'csv', label: 'CSV' },
];
const TIP_NAMES = ['change', 'add', 'remove'];

const ExportScreen = () => {
  const { t } = useTranslation('editor');
  const device = useDevice();
  const catalog = useSelector(selectDraftCatalog);
  const { runTask, isBusy, error } = useLatestTask();
  const [chosenCropId, setChosenCropId] = useState(null);
  const [format, setFormat] = useState('xlsx');
  const [exportedFile, setExportedFile] = useState(null);
  const crops = catalog.getCrops();
  const isTemplate = crops.length === 0;
  // A colleague's version can remove the chosen crop while this screen is open.
  const cropId = catalog.getCrop(chosenCropId)?.id ?? null;

  const exportTables = () =>
    runTask(async callApi => {
      setExportedFile(null);
      const bundle = getSprayTables(catalog.bundle);
      const file = await callApi(fetchExport, { bundle, cropId, format });
      await shareSpreadsheet(device, file);
      setExportedFile({ name: file.fileName, count: file.rowCount });
    });

  return (
    <Screen>
      <Header
        title={t('spreadsheets.export.title')}
        subtitle={t('spreadsheets.export.subtitle')}
      />
      <ScreenScrollView>
        <SectionCard icon="grid-outline" title={t('spreadsheets.export.card')}>
          {isTemplate ? (
            <Notice message={t('spreadsheets.export.template')} />
          ) : (
            <SelectField
              label={t('spreadsheets.fields.crop')}
              options={[
                { value: null, label: t('spreadsheets.export.allCrops') },
                ...crops.map(({ id, name }) => ({ value: id, label: name })),
              ]}
              value={cropId}
              onChange={setChosenCropId}
            />
          )}
          <Field
            label={t('spreadsheets.export.format')}
            hint={t(`spreadsheets.export.hints.${format}`)}
          >
            <SegmentedControl
              label={t('spreadsheets.export.format')}
              options={FORMAT_OPTIONS}
              value={format}
              onChange={setFormat}
            />
          </Field>
        </SectionCard>
        {!isTemplate && (
          <SectionCard
            icon="bulb-outline"
            title={t('spreadsheets.export.tips.title')}
          >
            {TIP_NAMES.map(name => (
              <AppText key={name} variant="value" color="textSecondary">
                {t(`spreadsheets.export.tips.${name}`)}
              </AppText>
            ))}
          </SectionCard>
        )}
      </ScreenScrollView>
      <ActionBar
        error={error}
        hint={exportedFile && t('spreadsheets.export.made', exportedFile)}
        icon="share-outline"
        label={t(
          `spreadsheets.export.${isTemplate ? 'shareTemplate' : 'share'}`,
        )}
        isBusy={isBusy}
        onPress={exportTables}
      />
    </Screen>
  );
};

export default ExportScreen;

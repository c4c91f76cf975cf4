import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import Chip from '../../../components/Chip';
import OptionSheet from '../../../components/OptionSheet';
import WrapRow from '../../../components/WrapRow';
import {
  formatGroups,
  formatIntervalAmount,
  formatShortDate,
} from '../../../i18n/format';
import BlockWaits from './BlockWaits';
import GroupsSheet from './GroupsSheet';
import PestsSheet from './PestsSheet';

const REENTRY_HOUR_CHOICES = [4, 12, 24, 48, 72, 96];

const formatHours = amount => formatIntervalAmount({ amount, unit: 'hours' });

const ReentrySheet = ({ finder, onClose }) => {
  const { t } = useTranslation('reader');
  return (
    <OptionSheet
      title={t('finder.reentry.title')}
      subtitle={t('finder.reentry.subtitle')}
      options={[
        { value: null, label: t('finder.reentry.none') },
        ...REENTRY_HOUR_CHOICES.map(value => ({
          value,
          label: t('finder.reentry.option', { amount: formatHours(value) }),
        })),
      ]}
      value={finder.filters.hoursUntilReentry}
      onSelect={hoursUntilReentry =>
        finder.updateFilters({ hoursUntilReentry })
      }
      onClose={onClose}
    />
  );
};

const BlockSheet = ({ finder: { previousSpray }, onClose }) => {
  const { t } = useTranslation('reader');
  return (
    <OptionSheet
      title={t('finder.block.title')}
      subtitle={t('finder.block.subtitle')}
      options={[
        ...previousSpray.blocks.map(({ id, name }) => ({
          value: id,
          label: name,
        })),
        { value: null, label: t('finder.block.none') },
      ]}
      value={previousSpray.block?.id ?? null}
      onSelect={previousSpray.selectBlock}
      onClose={onClose}
    />
  );
};

const SHEETS = {
  block: BlockSheet,
  groups: GroupsSheet,
  pests: PestsSheet,
  reentry: ReentrySheet,
};

const RecordedSprays = ({ previousSpray: { block, sprays } }) => {
  const { t } = useTranslation('reader');
  const lines = sprays.map(({ date, groups, hasUnknownGroup }) =>
    t('finder.block.lastSpray', {
      block: block.name,
      date: formatShortDate(date),
      groups: formatGroups(groups, hasUnknownGroup),
    }),
  );
  return (
    <AppText variant="detail" color="textSecondary" style={styles.note}>
      {lines.join('\n') || t('finder.block.noSpray', { block: block.name })}
    </AppText>
  );
};

/** Every input of `finder` (from `useSprayFinder`) but the days until harvest. */
const FilterChips = ({ finder }) => {
  const { t } = useTranslation('reader');
  const [sheetName, setSheetName] = useState(null);
  const { pests, filters, previousSpray, updateFilters } = finder;
  const { blocks, block, groups } = previousSpray;
  const { hoursUntilReentry, isOrganicOnly, isInBloom } = filters;
  const codes = [...new Set(groups.map(group => group.code))];
  const OpenSheet = SHEETS[sheetName];

  const renderSheetChip = (name, icon, emptyLabel, valueLabel) => (
    <Chip
      role="button"
      icon={icon}
      label={valueLabel || emptyLabel}
      isSelected={Boolean(valueLabel)}
      onPress={() => setSheetName(name)}
    />
  );

  return (
    <>
      <WrapRow>
        {blocks.length > 0 &&
          renderSheetChip(
            'block',
            'location-outline',
            t('finder.block.title'),
            block?.name,
          )}
        {renderSheetChip(
          'groups',
          'sync-outline',
          t('finder.groups.chip'),
          groups.length > 0 &&
            t('finder.groups.chipValue', {
              codes: codes.join(', '),
              count: codes.length,
            }),
        )}
        {renderSheetChip(
          'reentry',
          'walk-outline',
          t('finder.reentry.chip'),
          hoursUntilReentry !== null &&
            t('finder.reentry.chipValue', {
              amount: formatHours(hoursUntilReentry),
            }),
        )}
        <Chip
          label={t('finder.organicOnly')}
          isSelected={isOrganicOnly}
          onPress={() => updateFilters({ isOrganicOnly: !isOrganicOnly })}
        />
        <Chip
          label={t('finder.inBloom')}
          isSelected={isInBloom}
          onPress={() => updateFilters({ isInBloom: !isInBloom })}
        />
        {renderSheetChip(
          'pests',
          pests.length > 1 ? 'bug-outline' : 'add',
          t('finder.pests.chip'),
          pests.length > 1 && t('finder.pests.count', { count: pests.length }),
        )}
      </WrapRow>
      {block && <RecordedSprays previousSpray={previousSpray} />}
      {block && <BlockWaits blockId={block.id} />}
      {OpenSheet && (
        <OpenSheet finder={finder} onClose={() => setSheetName(null)} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  note: { paddingHorizontal: 4 },
});

export default FilterChips;

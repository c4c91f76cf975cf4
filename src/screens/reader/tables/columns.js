import AppText from '../../../components/AppText';
import Bar from '../../../components/Bar';
import GroupBadges from '../../../components/GroupBadges';
import IntervalText from '../../../components/IntervalText';
import RatingText from '../../../components/RatingText';
import ToxicityBadge from '../../../components/ToxicityBadge';
import { getPhi, getRei } from '../../../domain/intervals';
import { getIngredientNames } from '../../../domain/tables';
import { getToxicity } from '../../../domain/toxicity';
import {
  formatGroups,
  formatInterval,
  formatLabelText,
  formatRating,
  roundEiq,
} from '../../../i18n/format';
import GroupBackground from './GroupBackground';
import NameCell from './NameCell';

const createTextColumn = (id, width, getText) => ({
  id,
  width,
  describeCell: getText,
  renderCell: row => <AppText variant="value">{getText(row)}</AppText>,
});

const capFontScale = column => ({
  ...column,
  renderCell: row => <Bar>{column.renderCell(row)}</Bar>,
});

const createIntervalColumn = (id, getInterval, products) => ({
  id,
  term: id,
  width: products.some(product => getInterval(product).note) ? 109 : 80,
  describeCell: product => formatInterval(getInterval(product)),
  renderCell: product => (
    <IntervalText interval={getInterval(product)} hasUnit={false} />
  ),
});

const addTitles = (t, columns) =>
  columns.map(column => ({
    title: t(`tables.columns.${column.id}`),
    ...column,
  }));

export const createIngredientColumns = t =>
  addTitles(t, [
    {
      id: 'name',
      title: t('tables.columns.ingredient'),
      width: 165,
      describeCell: row => row.name,
      renderCell: row => <NameCell name={row.name} hasChevron />,
      renderBackground: row => <GroupBackground groups={row.groups} />,
    },
    {
      id: 'group',
      term: 'group',
      width: 81,
      describeCell: row => formatGroups(row.groups),
      renderCell: row => <GroupBadges groups={row.groups} />,
    },
    {
      id: 'efficacy',
      term: 'efficacy',
      width: 86,
      describeCell: row => formatRating(row.rating),
      renderCell: row => <RatingText rating={row.rating} />,
    },
    {
      ...createTextColumn('eiq', 58, row =>
        row.fieldEIQ === null ? t('tables.noValue') : roundEiq(row.fieldEIQ),
      ),
      term: 'eiq',
    },
  ]);

export const createProductColumns = (t, catalog, products) =>
  addTitles(t, [
    {
      id: 'name',
      title: t('tables.columns.product'),
      width: 142,
      describeCell: product => product.name,
      renderCell: product => <NameCell name={product.name} />,
    },
    // Its long words would break at the largest text sizes.
    capFontScale(
      createTextColumn('ingredients', 118, product =>
        formatLabelText(getIngredientNames(catalog, product.id)),
      ),
    ),
    createTextColumn('rate', 100, product => formatLabelText(product.rateText)),
    createIntervalColumn('phi', getPhi, products),
    createIntervalColumn('rei', getRei, products),
    {
      id: 'toxicity',
      term: 'toxicity',
      width: 116,
      describeCell: product =>
        t(`common:toxicity.${getToxicity(product.toxicity)}`),
      renderCell: product => <ToxicityBadge toxicity={product.toxicity} />,
    },
  ]);

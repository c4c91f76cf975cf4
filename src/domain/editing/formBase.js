import { applyEdits } from '../diff/edits';
import { getLineage } from '../draft/context';
import { getChildren } from '../draft/references';

/** The child tables that the form of each table edits too. */
const PART_TABLES = {
  pests: ['pestContents', 'galleryImages'],
  activeIngredients: ['efficacies'],
  tradeProducts: ['productIngredients', 'productTargets'],
};

const getFormParts = (bundle, subject) =>
  getChildren(bundle, subject).filter(({ table }) =>
    PART_TABLES[subject.table]?.includes(table),
  );

const getChosenAddresses = ({
  cropId,
  ingredientIds = [],
  pestIds = [],
  ratings = [],
}) => [
  { table: 'crops', key: cropId },
  ...ingredientIds.map(key => ({ table: 'activeIngredients', key })),
  ...[...pestIds, ...ratings.map(({ pestId }) => pestId)].map(key => ({
    table: 'pests',
    key,
  })),
];

/** Returns the rows of `bundle` that the form of `subject` edits or `inputs` name. */
export const collectBaseRows = (bundle, subject, inputs) =>
  getLineage(bundle, [
    subject,
    ...getFormParts(bundle, subject),
    ...getChosenAddresses(inputs),
  ]);

/**
 * Returns `bundle` with `baseRows` as they were when the form opened, so that
 * saving it merges with the versions published since and reverts none of them.
 */
export const restoreBaseBundle = (bundle, subject, baseRows) =>
  applyEdits(bundle, [
    ...getFormParts(bundle, subject).map(part => ({ ...part, row: null })),
    ...baseRows,
  ]);

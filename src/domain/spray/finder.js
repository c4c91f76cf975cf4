import { groupBy, sumValues, uniqueBy } from '../../utils/collections';
import { sortBy } from '../sorting';
import { findReasons } from './reasons';

/** The harvest defaults to today, the only value that is safe for everyone. */
export const DEFAULT_CRITERIA = Object.freeze({
  daysUntilHarvest: 0,
  hoursUntilReentry: null,
  isOrganicOnly: false,
  isInBloom: false,
  previousGroups: [],
  hasUnknownPreviousGroup: false,
});

const getProductEiq = ingredients => {
  const values = ingredients.map(ingredient => ingredient.fieldEIQ ?? null);
  return values.length === 0 || values.includes(null)
    ? null
    : sumValues(values);
};

// A group without a scheme takes one from each kind of pest that it is used for.
const getTargetGroups = (catalog, product, pests) =>
  uniqueBy(
    pests.flatMap(pest => catalog.getProductGroups(product.id, pest.kind)),
    group => group.key,
  );

const createCandidate = (catalog, product, pests) => {
  const ingredients = catalog.getProductIngredients(product.id);
  const targets = pests.map(pest => ({
    pest,
    efficacy: catalog.getProductEfficacy(product.id, pest.id),
  }));
  const ratings = targets.map(target => target.efficacy?.rating ?? null);
  return {
    product,
    ingredients,
    groups: getTargetGroups(catalog, product, pests),
    targets,
    coveredPestCount: ratings.filter(rating => rating !== 0).length,
    ratingTotal: sumValues(ratings.map(rating => rating ?? 0)),
    eiq: getProductEiq(ingredients),
  };
};

/**
 * Returns the products listed for any of `pestIds`, ranked by pests covered,
 * then efficacy, then EIQ. A rating of 0 does not cover a pest.
 */
export const rankCandidates = (catalog, pestIds) => {
  const listings = pestIds.flatMap(pestId =>
    catalog
      .getPestProducts(pestId)
      .map(product => ({ product, pest: catalog.getPest(pestId) })),
  );
  const candidates = [...groupBy(listings, listing => listing.product)].map(
    ([product, productListings]) =>
      createCandidate(
        catalog,
        product,
        productListings.map(listing => listing.pest),
      ),
  );
  // The sort is stable, so the least significant key is applied first.
  const byEiq = sortBy(candidates, candidate => candidate.eiq);
  const byEfficacy = sortBy(byEiq, item => item.ratingTotal, 'descending');
  return sortBy(byEfficacy, item => item.coveredPestCount, 'descending');
};

/**
 * Splits `candidates` into three lists of `{ candidate, reasons }`, keeping
 * their order. A ruled-out entry carries only the reasons that exclude it.
 *
 * @param {import('./reasons').Criteria} criteria
 */
export const classifyCandidates = (candidates, criteria) => {
  const lists = { fits: [], checkLabel: [], ruledOut: [] };
  for (const candidate of candidates) {
    const reasons = findReasons(candidate, criteria);
    const exclusions = reasons.filter(reason => reason.isExclusion);
    if (exclusions.length > 0) {
      lists.ruledOut.push({ candidate, reasons: exclusions });
    } else if (reasons.length > 0) {
      lists.checkLabel.push({ candidate, reasons });
    } else {
      lists.fits.push({ candidate, reasons });
    }
  }
  return lists;
};

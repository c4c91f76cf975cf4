const TOXICITY_SCALE = ['low', 'moderate', 'high'];

/** Returns `value` if it is on the scale, and otherwise "unknown". */
export const getToxicity = value =>
  TOXICITY_SCALE.includes(value) ? value : 'unknown';

/** Returns the index of `value` on the scale, or null if it is unknown. */
export const getToxicityRank = value =>
  TOXICITY_SCALE.includes(value) ? TOXICITY_SCALE.indexOf(value) : null;

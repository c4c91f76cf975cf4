import { PEST_KINDS } from '../../constants/kinds';
import {
  MAX_AUDIO_SECONDS,
  MAX_GALLERY_IMAGES,
  MAX_TEXT_LENGTH,
} from './limits';

export const GROUP_SCHEMES = ['FRAC', 'IRAC'];
export const TOXICITY_LEVELS = ['low', 'moderate', 'high', 'unknown'];

const TEXT = { type: 'text', maxLength: MAX_TEXT_LENGTH };
// The data model stores a blank one of these as the empty string, not null.
const NON_NULL_TEXT = { ...TEXT, blankValue: '' };
const NAME = { ...TEXT, required: true };
const AMOUNT = { type: 'number', minimum: 0, maximum: Number.MAX_SAFE_INTEGER };
const COUNT = { ...AMOUNT, integer: true };
const SCHEME = { type: 'choice', choices: GROUP_SCHEMES };
const TOXICITY = { type: 'choice', choices: TOXICITY_LEVELS };
const FLAG = { type: 'choice', choices: [true, false] };

/** The rule of each field that an editor can type or choose, by table. */
export const FIELD_RULES = {
  crops: { name: NAME, sourceCitation: TEXT },
  pests: {
    name: { ...NAME, minLength: 2, maxLength: 80 },
    scientificName: TEXT,
    kind: { type: 'choice', choices: PEST_KINDS, required: true },
  },
  pestContents: {
    overview: { ...NON_NULL_TEXT, required: true },
    about: NON_NULL_TEXT,
    chemicalControl: NON_NULL_TEXT,
    resistance: NON_NULL_TEXT,
    biologicalControl: NON_NULL_TEXT,
    culturalControl: NON_NULL_TEXT,
    audioSeconds: { ...COUNT, maximum: MAX_AUDIO_SECONDS },
    expertRole: TEXT,
  },
  galleryImages: {
    caption: TEXT,
    credit: TEXT,
    position: {
      ...COUNT,
      required: true,
      minimum: 1,
      maximum: MAX_GALLERY_IMAGES,
    },
  },
  modeGroups: {
    scheme: SCHEME,
    code: {
      ...NAME,
      isGroupCode: true,
      pattern: /^[^+,/;]+$/,
      patternCode: 'invalidCode',
    },
    label: NON_NULL_TEXT,
    colorHex: {
      type: 'text',
      required: true,
      pattern: /^#[0-9A-Fa-f]{6}$/,
      patternCode: 'invalidColor',
    },
  },
  activeIngredients: {
    name: NAME,
    groupScheme: SCHEME,
    groupCode: { ...TEXT, isGroupCode: true },
    fieldEIQ: AMOUNT,
  },
  efficacies: { rating: { ...COUNT, maximum: 4 } },
  tradeProducts: {
    name: NAME,
    rateText: NON_NULL_TEXT,
    phiDays: AMOUNT,
    phiNote: TEXT,
    reiHours: AMOUNT,
    reiNote: TEXT,
    maxApplicationCount: COUNT,
    maxSeasonAmount: TEXT,
    toxicity: { ...TOXICITY, required: true },
    beeToxicity: TOXICITY,
    organic: { ...FLAG, required: true },
    restrictedUse: FLAG,
    epaNumber: TEXT,
  },
  productIngredients: {},
  productTargets: {},
};

/** The pest form spans three tables. Its overview can wait until publishing. */
export const PEST_FORM_RULES = {
  ...FIELD_RULES.pests,
  ...FIELD_RULES.pestContents,
  overview: NON_NULL_TEXT,
  // Measured from the file, not typed.
  audioSeconds: null,
  images: { type: 'list', itemRules: FIELD_RULES.galleryImages },
};

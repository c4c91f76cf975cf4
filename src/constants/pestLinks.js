// The reader's routes that take a pestId, each with its icon and its text's key.

export const DETAIL_LINK = {
  route: 'PestDetail',
  icon: 'book-outline',
  textKey: 'main.details',
};

export const TABLE_LINKS = [
  {
    route: 'ActiveIngredients',
    icon: 'flask-outline',
    textKey: 'tables.activeIngredients',
  },
  {
    route: 'TradeNames',
    icon: 'pricetags-outline',
    textKey: 'tables.tradeNames',
  },
];

export const FINDER_LINK = {
  route: 'SprayFinder',
  icon: 'options-outline',
  textKey: 'main.whatCanISpray',
};

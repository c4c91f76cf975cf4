import { chooseFiles } from './editing.mjs';

/** A season's update to the sample catalog's peach brown rot table, with one fault of each kind. */
export const UPDATE_CSV = `Peach brown rot materials

Trade name,Active ingredient,FRAC,Rate/A,PHI (d),REI,Efficacy,Comments
Captan 80 WDG,captan,M04,2.5-5 lb,0,4 days,G,
Fenbuconazole 2F,fenbuconazole,3,8 fl oz,0,12 hr,E,New rate
Cyprodinil 75 WG,cyprodinil,9,5 oz,1,12 hr,G-E,
Penthiopyrad 1.67,penthiopyrad,7,14-20 fl oz,Until petal fall,12 hr,VG,
Example 4 SC,examplazole,3,4-6 fl oz,7,12 hr,F,
Sample 50 WP,samplamide,7,3-Jun,7,12 hr,F,
* Always read the label.
`;

export const chooseCsv = (page, buttonName, text) =>
  chooseFiles(page, buttonName, {
    name: 'spring-update.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(text),
  });

/** Opens the field whose name starts with `fieldLabel`, and picks `optionName`. */
export const selectOption = async (page, fieldLabel, optionName) => {
  await page.getByRole('button', { name: `${fieldLabel}:` }).click();
  await page
    .getByRole('dialog')
    .getByRole('radio', { name: optionName })
    .first()
    .click();
};

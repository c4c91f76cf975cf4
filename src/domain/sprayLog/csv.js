import moment from 'moment';
import Papa from 'papaparse';
import { indexBy } from '../../utils/collections';
import { sortBy } from '../sorting';
import { getBlockStatus, getEnteredAmount } from './restrictions';
import { roundUpToMinute } from './sprayTimes';

const BYTE_ORDER_MARK = '\ufeff';
const TIMESTAMP_FORMAT = 'YYYY-MM-DD HH:mm';

// Matches text that a spreadsheet would evaluate or convert: a formula, a rate
// such as "3-6" that reads as a date, and a number such as "007" or "1E5".
const NON_TEXT_PATTERN =
  /^\s*[=+\-@]|^[\t\r]|^\d{1,2}([-/:]\d{1,4}){1,2}$|^0\d+$|^\d+E\d+$/i;

// `Date` parses an ISO string many times faster than moment does.
const formatTimestamp = (timestamp, format = TIMESTAMP_FORMAT) =>
  moment(new Date(timestamp)).format(format);

const formatGroup = ({ scheme, code }) => (scheme ? `${scheme} ${code}` : code);

const formatRestriction = ({ state, until }, getText) =>
  state === 'unknown'
    ? getText('checkLabel')
    : formatTimestamp(roundUpToMinute(until));

const CELL_GETTERS = {
  start: ({ record }) => formatTimestamp(record.startedAt),
  end: ({ record }) => formatTimestamp(record.endedAt),
  timeZone: ({ record }) => formatTimestamp(record.endedAt, '[UTC]Z'),
  block: ({ block }) => block.name,
  crop: ({ block }) => block.cropName,
  product: ({ product }) => product.name,
  epaNumber: ({ product }) => product.epaNumber,
  ingredients: ({ product }) => product.ingredients.join('; '),
  groups: ({ product }) => product.groups.map(formatGroup).join('; '),
  rate: ({ product }) => product.rate,
  reiHours: ({ product }) => getEnteredAmount(product.rei),
  reiNote: ({ product }) => product.rei.note,
  phiDays: ({ product }) => getEnteredAmount(product.phi),
  phiNote: ({ product }) => product.phi.note,
  entryAt: ({ status }, getText) => formatRestriction(status.entry, getText),
  harvestAt: ({ status }, getText) =>
    formatRestriction(status.harvest, getText),
  pests: ({ record }) => record.pests.map(pest => pest.name).join('; '),
  applicator: ({ record }) => record.applicator,
  notes: ({ record }) => record.notes,
  recordId: ({ record }) => `#${record.id}`,
};

/**
 * Returns the log as CSV, oldest first, with a row for each product of a record
 * and local times. `getText` translates a column's id, or "checkLabel".
 */
export const createCsv = ({ blocks, records }, getText) => {
  const blocksById = indexBy(blocks, block => block.id);
  const cellGetters = Object.values(CELL_GETTERS);
  const data = sortBy(records, record => record.startedAt).flatMap(record => {
    const block = blocksById.get(record.blockId);
    const status = getBlockStatus([record], -Infinity);
    return record.products.map(product =>
      cellGetters.map(getCell =>
        getCell({ record, product, block, status }, getText),
      ),
    );
  });
  const fields = Object.keys(CELL_GETTERS).map(id => getText(id));
  // Excel reads the file as UTF-8 only if it starts with a byte order mark.
  return (
    BYTE_ORDER_MARK +
    Papa.unparse(
      { fields, data },
      { escapeFormulae: NON_TEXT_PATTERN, quotes: true },
    )
  );
};

import {
  addsRestriction,
  needsLabelCheck,
} from '../../../src/domain/diff/safety';

const createDetail = (field, before, after) => ({
  type: 'field',
  field,
  before,
  after,
});

describe.each([
  ['toxicity', 'low', 'moderate'],
  ['toxicity', 'unknown', 'high'],
  ['beeToxicity', 'low', 'high'],
  ['beeToxicity', null, 'moderate'],
  ['restrictedUse', false, true],
  ['restrictedUse', null, true],
  ['organic', true, false],
  ['maxApplicationCount', 4, 2],
  ['maxApplicationCount', null, 4],
])('%s between %p and the tighter %p', (field, looser, tighter) => {
  test('warns growers only when it tightens', () => {
    expect(addsRestriction(createDetail(field, looser, tighter))).toBe(true);
    expect(addsRestriction(createDetail(field, tighter, looser))).toBe(false);
  });

  test('needs a label check only when it loosens', () => {
    expect(needsLabelCheck(createDetail(field, tighter, looser))).toBe(true);
    expect(needsLabelCheck(createDetail(field, looser, tighter))).toBe(false);
  });
});

test("a new product's hazard is not an added restriction", () => {
  const detail = { ...createDetail('beeToxicity', null, 'high'), isNew: true };
  expect(addsRestriction(detail)).toBe(false);
});

import AppText from '../AppText';

const Part = props => (
  <AppText variant="value" color="textSecondary" {...props} />
);

/** One result of `formatDetail`. No strikethrough: it hides the dash of a range. */
const DetailLine = ({ line: { label, before, after, remark }, isFlagged }) => (
  <Part>
    {label}
    {before !== undefined && <Part color="text"> {before} →</Part>}
    {after !== undefined && <AppText variant="label"> {after}</AppText>}
    {remark ? (
      <Part color={isFlagged ? 'warning' : 'textSecondary'}> · {remark}</Part>
    ) : null}
  </Part>
);

export default DetailLine;

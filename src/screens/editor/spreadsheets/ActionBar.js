import AppText from '../../../components/AppText';
import BottomBar from '../../../components/BottomBar';
import Button from '../../../components/Button';
import Notice from '../../../components/Notice';
import { formatSpreadsheetError } from './formatProblem';

/** A screen's main button, below the last `error` or a `hint`. */
const ActionBar = ({ error, hint, ...buttonProps }) => (
  <BottomBar>
    {error && <Notice tone="danger" message={formatSpreadsheetError(error)} />}
    {hint && !error ? (
      <AppText
        variant="detail"
        color="textSecondary"
        isCentered
        aria-live="polite"
      >
        {hint}
      </AppText>
    ) : null}
    <Button {...buttonProps} />
  </BottomBar>
);

export default ActionBar;

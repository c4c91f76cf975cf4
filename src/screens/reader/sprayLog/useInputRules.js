import { RECORD_RULES } from '../../../domain/sprayLog/recordForm';
import { validateInputs } from '../../../domain/validation/formInput';
import { useSprayLogText } from './useSprayLogText';

/** Returns react-hook-form rules for the input named in `RECORD_RULES`. */
export const useInputRules = ruleName => {
  const t = useSprayLogText();
  return {
    validate: input => {
      const error = validateInputs(RECORD_RULES, { [ruleName]: input })[
        ruleName
      ];
      return error ? t(`form.errors.${error.code}`, error) : true;
    },
  };
};

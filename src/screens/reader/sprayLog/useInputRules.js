import { useTranslation } from 'react-i18next';
import { RECORD_RULES } from '../../../domain/sprayLog/recordForm';
import { validateInputs } from '../../../domain/validation/formInput';

/** Returns react-hook-form rules for the input named in `RECORD_RULES`. */
export const useInputRules = ruleName => {
  const { t } = useTranslation('editor');
  return {
    validate: input => {
      const error = validateInputs(RECORD_RULES, { [ruleName]: input })[
        ruleName
      ];
      return error ? t(`validation.${error.code}`, error) : true;
    },
  };
};

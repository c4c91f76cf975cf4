import { useTranslation } from 'react-i18next';
import { GROUP_SCHEMES } from '../../../domain/validation/fieldRules';
import ChoiceField from './ChoiceField';

const OPTIONS = GROUP_SCHEMES.map(scheme => ({ value: scheme, label: scheme }));

const SchemeField = props => {
  const { t } = useTranslation('editor');
  return (
    <ChoiceField options={OPTIONS} hint={t('forms.hints.scheme')} {...props} />
  );
};

export default SchemeField;

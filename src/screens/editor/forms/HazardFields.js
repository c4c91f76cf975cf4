import { useTranslation } from 'react-i18next';
import { TOXICITY_LEVELS } from '../../../domain/validation/fieldRules';
import ChoiceField from './ChoiceField';

const HazardFields = ({ control }) => {
  const { t } = useTranslation();
  const toxicityOptions = TOXICITY_LEVELS.map(value => ({
    value,
    label: t(`toxicity.${value}`),
  }));
  const restrictedUseOptions = [
    { value: true, label: t('yes') },
    { value: false, label: t('no') },
    { value: null, label: t('editor:forms.product.notStated') },
  ];
  return (
    <>
      <ChoiceField
        control={control}
        name="toxicity"
        options={toxicityOptions}
      />
      <ChoiceField
        control={control}
        name="beeToxicity"
        options={toxicityOptions}
        nullValue="unknown"
      />
      <ChoiceField
        control={control}
        name="restrictedUse"
        options={restrictedUseOptions}
      />
    </>
  );
};

export default HazardFields;

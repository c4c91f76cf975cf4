import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import ProgressBar from '../../../components/ProgressBar';

const UploadProgress = ({ progress: { step, index, count, fraction } }) => {
  const { t } = useTranslation('editor');
  const label = t(`publish.steps.${step}`, { number: index + 1, total: count });
  return (
    <>
      <AppText variant="label" isCentered aria-live="polite">
        {label}
      </AppText>
      <ProgressBar fraction={fraction} label={label} />
    </>
  );
};

export default UploadProgress;

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Notice from '../../../components/Notice';
import { selectInterruptedForms } from '../../../store/formBackups';

/** Offers each form that had unsaved input when the app last stopped. */
const InterruptedForms = () => {
  const { t } = useTranslation('editor');
  const navigation = useNavigation();
  return useSelector(selectInterruptedForms).map(
    ({ id, table, route, inputs }) => (
      <Notice
        key={id}
        tone="warning"
        icon="create-outline"
        title={(inputs.name ?? inputs.code).trim() || t('forms.backup.unnamed')}
        message={t(`forms.backup.interrupted.${table}`)}
        actionLabel={t('forms.backup.resume')}
        onAction={() => navigation.navigate(route.name, route.params)}
      />
    ),
  );
};

export default InterruptedForms;

import { useTranslation } from 'react-i18next';
import FormTextField from '../../../components/FormTextField';

/** A text field that is labeled by its field `name`. */
const EditorTextField = ({ name, ...props }) => {
  const { t } = useTranslation('editor');
  return <FormTextField name={name} label={t(`fields.${name}`)} {...props} />;
};

export default EditorTextField;

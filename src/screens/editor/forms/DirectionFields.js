import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Divider from '../../../components/Divider';
import Notice from '../../../components/Notice';
import EditorTextField from './EditorTextField';

const DirectionFields = ({ control }) => {
  const { t } = useTranslation('editor');

  const pestCount = useWatch({ control, name: 'pestIds' }).length;

  const renderField = (name, props) => (
    <EditorTextField
      control={control}
      name={name}
      hint={t(`forms.hints.${name}`)}
      autoCorrect={false}
      {...props}
    />
  );

  return (
    <>
      {pestCount > 1 && (
        <Notice message={t('forms.product.severalPests', { pestCount })} />
      )}
      {renderField('rateText', { autoCapitalize: 'none' })}
      <Divider />
      {renderField('phiDays', { inputMode: 'decimal' })}
      {renderField('phiNote')}
      <Divider />
      {renderField('reiHours', { inputMode: 'decimal' })}
      {renderField('reiNote')}
      <Divider />
      {renderField('maxApplicationCount', { inputMode: 'numeric' })}
      {renderField('maxSeasonAmount', { autoCapitalize: 'none' })}
    </>
  );
};

export default DirectionFields;

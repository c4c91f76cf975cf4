import { useSelector } from 'react-redux';
import FormTextField from '../../../components/FormTextField';
import { findNamesake } from '../../../domain/sprayLog/records';
import { selectBlocks } from '../../../store/sprayLog';
import { useInputRules } from './useInputRules';
import { useSprayLogText } from './useSprayLogText';

/** The form field `blockName`, which no other block of `cropId` may have. */
const BlockNameField = ({ blockId, cropId, ...fieldProps }) => {
  const t = useSprayLogText();
  const blocks = useSelector(selectBlocks);
  const { validate } = useInputRules('name');
  const validateUnique = name =>
    !findNamesake(blocks, { id: blockId, cropId, name }) ||
    t('block.nameTaken');
  return (
    <FormTextField
      name="blockName"
      label={t('block.name')}
      placeholder={t('block.namePlaceholder')}
      autoCapitalize="sentences"
      enterKeyHint="done"
      rules={{ validate: { validate, validateUnique } }}
      {...fieldProps}
    />
  );
};

export default BlockNameField;

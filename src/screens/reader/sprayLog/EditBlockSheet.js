import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import Button from '../../../components/Button';
import Sheet from '../../../components/Sheet';
import { saveLogEntries } from '../../../store/sprayLog';
import BlockNameField from './BlockNameField';

const EditBlockSheet = ({ block, onDelete, onClose }) => {
  const { t } = useTranslation('reader');
  const dispatch = useDispatch();
  const { control, handleSubmit } = useForm({
    defaultValues: { blockName: block.name },
  });

  const saveName = handleSubmit(({ blockName }) => {
    const updatedAt = new Date().toISOString();
    const blocks = [{ ...block, name: blockName.trim(), updatedAt }];
    dispatch(saveLogEntries({ blocks }));
    onClose();
  });

  return (
    <Sheet
      title={t('sprayLog.block.edit')}
      onClose={onClose}
      footer={
        <>
          <Button label={t('common:actions.save')} onPress={saveName} />
          <Button
            variant="danger"
            icon="trash-outline"
            label={t('sprayLog.block.delete')}
            onPress={onDelete}
          />
        </>
      }
    >
      <BlockNameField
        control={control}
        blockId={block.id}
        cropId={block.cropId}
        onSubmitEditing={saveName}
      />
    </Sheet>
  );
};

export default EditBlockSheet;

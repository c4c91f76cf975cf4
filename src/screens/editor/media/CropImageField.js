import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../../components/Button';
import Field from '../../../components/Field';
import MediaImage from '../../../components/MediaImage';
import WrapRow from '../../../components/WrapRow';
import { GAP } from '../../../theme';
import AddImageTile from './AddImageTile';
import { useMediaPicker } from './useMediaPicker';

const CropImageField = ({ control }) => {
  const { t } = useTranslation('editor');
  const { field } = useController({ control, name: 'imageKey' });
  const { pickMedia, isBusy, error } = useMediaPicker('image');

  const pickImage = async () => {
    const [image] = await pickMedia();
    if (image) {
      field.onChange(image.key);
    }
  };

  return (
    <Field hint={t('media.cropImageHint')} error={error}>
      {field.value ? (
        <WrapRow gap={GAP}>
          <MediaImage
            mediaKey={field.value}
            kind="crop"
            label={t('fields.imageKey')}
            style={styles.image}
          />
          <View style={styles.actions}>
            <Button
              isCompact
              variant="tinted"
              label={t('media.replace')}
              isBusy={isBusy}
              onPress={pickImage}
            />
            <Button
              isCompact
              variant="text"
              label={t('common:actions.remove')}
              onPress={() => field.onChange(null)}
            />
          </View>
        </WrapRow>
      ) : (
        <AddImageTile
          isBusy={isBusy}
          onPress={pickImage}
          style={styles.emptyTile}
        />
      )}
    </Field>
  );
};

const styles = StyleSheet.create({
  image: { flexGrow: 1, width: 110, maxWidth: 200, height: 120 },
  emptyTile: { minHeight: 120 },
  actions: { flexGrow: 1, gap: 8 },
});

export default CropImageField;

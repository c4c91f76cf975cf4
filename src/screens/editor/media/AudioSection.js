import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AudioClip from '../../../components/AudioClip';
import Badge from '../../../components/Badge';
import Button from '../../../components/Button';
import Field from '../../../components/Field';
import SectionCard from '../../../components/SectionCard';
import WrapRow from '../../../components/WrapRow';
import { MAX_AUDIO_SECONDS } from '../../../domain/validation/limits';
import { formatClipTime } from '../../../i18n/format';
import { useMediaPicker } from './useMediaPicker';

const AudioSection = ({ control, children, ...cardProps }) => {
  const { t } = useTranslation('editor');
  const { field: keyField } = useController({ control, name: 'audioKey' });
  const { field: secondsField } = useController({
    control,
    name: 'audioSeconds',
  });
  const { pickMedia, isBusy, error } = useMediaPicker('audio');
  const audioKey = keyField.value;
  const seconds = secondsField.value;

  const setClip = clip => {
    keyField.onChange(clip?.key ?? null);
    secondsField.onChange(clip ? Math.round(clip.seconds) : null);
  };

  const pickClip = async () => {
    const [clip] = await pickMedia();
    if (clip) {
      setClip(clip);
    }
  };

  return (
    <SectionCard
      icon="mic-outline"
      title={t('fields.audioKey')}
      accessory={seconds !== null && <Badge label={formatClipTime(seconds)} />}
      {...cardProps}
    >
      {audioKey && (
        <AudioClip
          key={audioKey}
          audioKey={audioKey}
          audioSeconds={seconds}
          title={t('media.listen')}
        />
      )}
      <Field
        hint={t('media.audioHint', {
          maxDuration: formatClipTime(MAX_AUDIO_SECONDS),
        })}
        error={error}
      >
        <WrapRow>
          <Button
            isCompact
            variant="tinted"
            icon={audioKey ? 'swap-horizontal' : 'add'}
            label={t(audioKey ? 'media.replace' : 'media.addAudio')}
            isBusy={isBusy}
            onPress={pickClip}
            style={styles.button}
          />
          {audioKey && (
            <Button
              isCompact
              variant="text"
              label={t('media.removeAudio')}
              onPress={() => setClip(null)}
              style={styles.button}
            />
          )}
        </WrapRow>
      </Field>
      {children}
    </SectionCard>
  );
};

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});

export default AudioSection;

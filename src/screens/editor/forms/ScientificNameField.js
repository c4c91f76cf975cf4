import { useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../../components/Button';
import Notice from '../../../components/Notice';
import TextField from '../../../components/TextField';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useServices } from '../../../hooks/useServices';
import { RADII } from '../../../theme';

const CheckNotice = ({ taxonKey, check, onUseName }) => {
  const { t } = useTranslation('editor');
  if (check?.status === 'unavailable') {
    return (
      <Notice
        tone="neutral"
        icon="cloud-offline-outline"
        title={t('forms.taxonomy.unavailable')}
        message={t('forms.taxonomy.optional')}
      />
    );
  }
  if (taxonKey !== null) {
    return (
      <Notice
        tone="success"
        title={t('forms.taxonomy.matched')}
        message={t('forms.taxonomy.key', { taxonKey })}
      />
    );
  }
  if (check?.suggestedName) {
    return (
      <Notice
        tone="warning"
        title={t('forms.taxonomy.suggestion', { name: check.suggestedName })}
        actionLabel={t('forms.taxonomy.useSuggestion')}
        onAction={() => onUseName(check.suggestedName)}
      />
    );
  }
  return (
    check?.status === 'answered' && (
      <Notice
        tone="warning"
        title={t('forms.taxonomy.unmatched')}
        message={t('forms.taxonomy.optional')}
      />
    )
  );
};

const ScientificNameField = ({ control }) => {
  const { t } = useTranslation('editor');
  const isLargeText = useIsLargeText();
  const { taxonomyClient } = useServices();
  const { field, fieldState } = useController({
    control,
    name: 'scientificName',
  });
  const { field: keyField } = useController({ control, name: 'taxonKey' });
  const [check, setCheck] = useState(null);
  // An answer counts only if the name has not changed since it was requested.
  const revision = useRef(0);

  const changeName = name => {
    revision.current += 1;
    setCheck(null);
    field.onChange(name);
    if (keyField.value !== null) {
      keyField.onChange(null);
    }
  };

  const checkName = async name => {
    const requestRevision = revision.current;
    setCheck({ status: 'pending' });
    const match = await taxonomyClient.matchName(name.trim()).catch(() => null);
    if (requestRevision !== revision.current) {
      return;
    }
    setCheck({
      status: match ? 'answered' : 'unavailable',
      suggestedName: match?.suggestedName,
    });
    if (match?.matched) {
      keyField.onChange(match.taxonKey);
    }
  };

  const applySuggestion = name => {
    changeName(name);
    checkName(name);
  };

  const checkButton = (
    <Button
      isCompact
      variant="secondary"
      label={t('forms.taxonomy.check')}
      isBusy={check?.status === 'pending'}
      disabled={field.value.trim() === ''}
      onPress={() => checkName(field.value)}
      style={styles.button}
    />
  );

  return (
    <>
      <TextField
        ref={field.ref}
        label={t('fields.scientificName')}
        value={field.value}
        error={fieldState.error?.message}
        autoCorrect={false}
        onChangeText={changeName}
        inputStyle={styles.input}
        accessory={!isLargeText && checkButton}
      />
      {isLargeText && checkButton}
      <CheckNotice
        taxonKey={keyField.value}
        check={check}
        onUseName={applySuggestion}
      />
    </>
  );
};

const styles = StyleSheet.create({
  input: { fontStyle: 'italic' },
  button: {
    alignSelf: 'stretch',
    paddingHorizontal: 14,
    borderRadius: RADII.field,
  },
});

export default ScientificNameField;

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import SelectField from '../../../components/SelectField';
import TextField from '../../../components/TextField';

const NEW_VALUE = '';
const MAX_NAME_LENGTH = 80;

/** Chooses a crop or pest (`field`) among `rows` by name, or takes a new name. */
const NameField = ({ field, rows, name, onChange }) => {
  const { t } = useTranslation('editor');
  const [isNewChosen, setIsNewChosen] = useState(false);
  const row = rows.find(candidate => candidate.name === name);
  const isNew = isNewChosen || rows.length === 0 || Boolean(name && !row);
  const options = [
    ...rows.map(({ id, name: label }) => ({ value: id, label })),
    {
      value: NEW_VALUE,
      label: t(`spreadsheets.subject.${field}.new`),
      icon: 'add',
    },
  ];

  const selectRow = id => {
    const selectedRow = rows.find(candidate => candidate.id === id);
    setIsNewChosen(!selectedRow);
    onChange(selectedRow?.name ?? '', selectedRow);
  };

  return (
    <>
      {rows.length > 0 && (
        <SelectField
          label={t(`spreadsheets.fields.${field}`)}
          options={options}
          value={isNew ? NEW_VALUE : row?.id}
          onChange={selectRow}
        />
      )}
      {isNew && (
        <TextField
          label={t(`spreadsheets.subject.${field}.name`)}
          value={name ?? ''}
          maxLength={MAX_NAME_LENGTH}
          onChangeText={text => onChange(text)}
        />
      )}
    </>
  );
};

export default NameField;

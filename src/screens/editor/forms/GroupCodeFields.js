import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Button from '../../../components/Button';
import Field from '../../../components/Field';
import GroupBadges from '../../../components/GroupBadges';
import ListRow from '../../../components/ListRow';
import { formatGroups } from '../../../i18n/format';
import { selectDraftCatalog } from '../../../store/draft';
import EditorTextField from './EditorTextField';
import SchemeField from './SchemeField';

/** An ingredient's scheme and codes, with the group that each code resolves to. */
const GroupCodeFields = ({ control }) => {
  const { t } = useTranslation('editor');
  const navigation = useNavigation();
  const catalog = useSelector(selectDraftCatalog);
  const [groupScheme, groupCode] = useWatch({
    control,
    name: ['groupScheme', 'groupCode'],
  });
  const groups = groupScheme
    ? catalog.getIngredientGroups({ groupScheme, groupCode })
    : [];

  const renderGroup = group =>
    group.colorHex ? (
      <ListRow
        key={group.key}
        leading={<GroupBadges groups={[group]} />}
        title={group.label || formatGroups([group])}
      />
    ) : (
      <Field key={group.key} hint={t('forms.ingredient.newGroup')}>
        <Button
          isCompact
          variant="tinted"
          icon="add"
          label={t('forms.ingredient.createGroup', {
            group: formatGroups([group]),
          })}
          onPress={() =>
            navigation.navigate('GroupForm', {
              scheme: group.scheme,
              code: group.code,
            })
          }
        />
      </Field>
    );

  return (
    <>
      <SchemeField control={control} name="groupScheme" />
      <EditorTextField
        control={control}
        name="groupCode"
        hint={t('forms.hints.groupCode')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {groups.map(renderGroup)}
    </>
  );
};

export default GroupCodeFields;

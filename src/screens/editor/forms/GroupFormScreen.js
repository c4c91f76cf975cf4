import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import GroupBadges from '../../../components/GroupBadges';
import SectionCard from '../../../components/SectionCard';
import {
  findGroup,
  getGroupIngredients,
  readGroup,
  saveGroup,
  validateGroup,
} from '../../../domain/editing/modeGroups';
import { normalizeGroupCode } from '../../../domain/groups';
import { FIELD_RULES } from '../../../domain/validation/fieldRules';
import { validateValue } from '../../../domain/validation/validateRow';
import { formatGroups } from '../../../i18n/format';
import { GROUP_COLOR_CHOICES } from '../../../theme';
import { useDeletion } from '../catalog/useDeletion';
import EditorTextField from './EditorTextField';
import FormScreen from './FormScreen';
import GroupColorField from './GroupColorField';
import SchemeField from './SchemeField';
import { useEditorForm } from './useEditorForm';

const RULES = FIELD_RULES.modeGroups;

const getUnusedColor = ({ modeGroups }) =>
  GROUP_COLOR_CHOICES.find(color =>
    modeGroups.every(group => group.colorHex !== color),
  ) ?? GROUP_COLOR_CHOICES[0];

const readRouteGroup = (catalog, id, { scheme = 'FRAC', code = null } = {}) =>
  findGroup(catalog, id)
    ? readGroup(catalog, id)
    : { scheme, code, label: null, colorHex: getUnusedColor(catalog.bundle) };

const GroupPreview = ({ control }) => {
  const { scheme, code, colorHex } = useWatch({ control });
  const group = {
    scheme,
    code: normalizeGroupCode(code) ?? '?',
    colorHex: validateValue(RULES.colorHex, colorHex) ? null : colorHex,
  };
  return <GroupBadges groups={[group]} />;
};

/** Besides `groupKey`, the route can give the `scheme` and `code` of a new group. */
const GroupFormScreen = ({ route }) => {
  const { t } = useTranslation('editor');
  const { requestGroupDeletion } = useDeletion();
  const form = useEditorForm({
    table: 'modeGroups',
    rules: RULES,
    readValues: (...row) => readRouteGroup(...row, route.params),
    validate: validateGroup,
    getEdits: saveGroup,
  });
  const { catalog, control, id } = form;
  const group = findGroup(catalog, id);
  const ingredientCount = group
    ? getGroupIngredients(catalog, group).length
    : 0;

  return (
    <FormScreen
      form={form}
      title={t(group ? 'forms.group.edit' : 'forms.group.new')}
      subtitle={group && formatGroups([group])}
      onDelete={group && (() => requestGroupDeletion(group))}
    >
      <SectionCard icon="pricetag-outline" title={t('forms.sections.identity')}>
        <SchemeField control={control} name="scheme" />
        <EditorTextField
          control={control}
          name="code"
          hint={
            ingredientCount > 0
              ? t('forms.hints.codeInUse', { count: ingredientCount })
              : t('forms.hints.code')
          }
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <EditorTextField
          control={control}
          name="label"
          hint={t('forms.hints.label')}
        />
      </SectionCard>
      <SectionCard
        icon="color-palette-outline"
        title={t('forms.sections.color')}
        accessory={<GroupPreview control={control} />}
      >
        <GroupColorField control={control} />
      </SectionCard>
    </FormScreen>
  );
};

export default GroupFormScreen;

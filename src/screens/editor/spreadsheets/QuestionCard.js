import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import ListRow from '../../../components/ListRow';
import { getPhi, getRei } from '../../../domain/intervals';
import { NEW_CHOICE_ID } from '../../../domain/spreadsheets/importChoices';
import { formatInterval } from '../../../i18n/format';
import { RADII, createStylesHook } from '../../../theme';
import { formatField } from './formatProblem';
import { formatRatingStep } from './RatingsCard';

const MAX_LISTED_ROWS = 4;

const describeChoice = (
  t,
  { type, field },
  { id, label, product, pestNames },
) => {
  const prefix = `spreadsheets.questions.${type}`;
  if (type === 'whichValue') {
    return {
      title: field === 'efficacy' ? formatRatingStep(Number(label)) : label,
    };
  }
  if (type === 'oldNote') {
    return {
      title: t(`${prefix}.${id}`),
      subtitle: id === 'keep' ? label : null,
    };
  }
  if (id === NEW_CHOICE_ID) {
    return {
      title: t(`${prefix}.add`),
      subtitle:
        field === 'product' ? t('spreadsheets.questions.addHint') : null,
    };
  }
  return {
    title: t(`${prefix}.choose`, {
      label,
      rate: product?.rateText || t('spreadsheets.questions.noRate'),
    }),
    subtitle:
      product &&
      t('spreadsheets.questions.directions', {
        section: t(
          `spreadsheets.questions.${
            product.organic ? 'organic' : 'conventional'
          }`,
        ),
        pests: pestNames.join(', ') || t('spreadsheets.questions.noPest'),
        phi: formatInterval(getPhi(product)),
        rei: formatInterval(getRei(product)),
      }),
  };
};

const formatQuestion = (t, { type, field, value }) => {
  const key = `spreadsheets.questions.${type}.question`;
  if (type !== 'oldNote') {
    return t(key, { rate: value });
  }
  const interval =
    field === 'phi'
      ? getPhi({ phiDays: Number(value) })
      : getRei({ reiHours: Number(value) });
  return t(key, {
    field: formatField(field),
    interval: formatInterval(interval),
  });
};

const formatRows = rows =>
  [
    ...rows.slice(0, MAX_LISTED_ROWS),
    ...(rows.length > MAX_LISTED_ROWS ? ['…'] : []),
  ].join(', ');

const QuestionCard = ({ question, answer, onAnswer }) => {
  const { t } = useTranslation('editor');
  const styles = useStyles();
  const { id, field, name, context, rows, choices } = question;
  const location = t('spreadsheets.questions.rows', {
    count: rows.length,
    rows: formatRows(rows),
  });
  return (
    <Card>
      <View style={styles.heading}>
        <AppText role="heading" variant="item">
          {[name, context].filter(Boolean).join(' · ')}
        </AppText>
        <AppText variant="detail" color="textSecondary">
          {`${formatField(field)} · ${location}`}
        </AppText>
        <AppText variant="value">{formatQuestion(t, question)}</AppText>
      </View>
      <View role="radiogroup" aria-label={name} style={styles.choices}>
        {choices.map(choice => {
          const isSelected = choice.id === answer;
          return (
            <ListRow
              key={choice.id}
              role="radio"
              aria-checked={isSelected}
              {...describeChoice(t, question, choice)}
              leading={
                <Icon
                  name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                  size={24}
                />
              }
              trailing={null}
              onPress={() => onAnswer({ [id]: choice.id })}
              style={[styles.choice, isSelected && styles.selected]}
            />
          );
        })}
      </View>
    </Card>
  );
};

const useStyles = createStylesHook(colors => ({
  heading: { gap: 4 },
  choices: { gap: 8 },
  choice: {
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderWidth: 1,
    borderRadius: RADII.field,
    borderColor: colors.divider,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.tint },
}));

export default memo(QuestionCard);

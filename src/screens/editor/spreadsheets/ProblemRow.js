import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import CardSegment from '../../../components/CardSegment';
import Icon from '../../../components/Icon';
import { formatProblem, formatProblemLocation } from './formatProblem';

const ProblemRow = ({ problem, isLast }) => {
  const location = formatProblemLocation(problem);
  return (
    <CardSegment isLast={isLast} style={styles.row}>
      {problem.severity === 'notice' ? (
        <Icon name="information-circle-outline" />
      ) : (
        <Icon name="close-circle-outline" color="danger" />
      )}
      <View accessible style={styles.text}>
        {location && <AppText variant="label">{location}</AppText>}
        <AppText variant="value" color={location ? 'textSecondary' : 'text'}>
          {formatProblem(problem)}
        </AppText>
      </View>
    </CardSegment>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12 },
  text: { flex: 1, gap: 2 },
});

export default ProblemRow;

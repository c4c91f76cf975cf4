import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';
import { useColors } from '../theme';

const Beetle = ({ fill }) => (
  <>
    <Path
      d="M52 38 42 32l-3-8M68 38l10-6 3-8M47 48l-11 1-6 6M73 48l11 1 6 6M49 60l-9 7-1 9M71 60l9 7 1 9M57 24q-2-7-8-9M63 24q2-7 8-9"
      fill="none"
    />
    <Circle cx={60} cy={28} r={5.5} fill={fill} />
    <Ellipse cx={60} cy={37} rx={10} ry={6.5} fill={fill} />
    <Path d="M48 42q12-4 24 0c6 14-1 31-12 31S42 56 48 42z" fill={fill} />
    <Path d="M60 41v32M54 47q-2 9 1 18M66 47q2 9-1 18" fill="none" />
  </>
);

const SpottedLeaf = ({ fill, spotFill }) => (
  <>
    <Path d="M39 66C29 38 54 18 87 18c2 32-18 57-48 48z" fill={fill} />
    <Path
      d="M31 75 76 29M47 59l-1-15M47 59l15 1M59 47l-1-14M59 47l15 1"
      fill="none"
    />
    <G fill={spotFill} stroke="none">
      <Circle cx={52} cy={43} r={2.8} />
      <Circle cx={65} cy={53.5} r={3.2} />
      <Circle cx={66} cy={30} r={2.4} />
      <Circle cx={75} cy={40} r={2.8} />
    </G>
  </>
);

const DRAWINGS = { insect: Beetle, disease: SpottedLeaf };

/** A line drawing of `kind` that fills its parent, in place of a missing image. */
const KindIllustration = ({ kind }) => {
  const colors = useColors();
  const Drawing = DRAWINGS[kind] ?? SpottedLeaf;
  return (
    <View aria-hidden testID="image-placeholder" style={styles.container}>
      <Svg viewBox="0 0 120 90" style={styles.drawing}>
        <Circle cx={60} cy={45} r={39} fill={colors.divider} />
        <G
          stroke={colors.accent}
          strokeWidth={1.8}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Drawing fill={colors.surface} spotFill={colors.outline} />
        </G>
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { flex: 1 },
  drawing: { position: 'absolute', width: '100%', height: '100%' },
});

export default memo(KindIllustration);

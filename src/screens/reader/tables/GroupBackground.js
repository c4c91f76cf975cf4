import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Pattern, Polygon, Rect } from 'react-native-svg';
import { UNKNOWN_GROUP_COLOR, getGroupTint, useColors } from '../../../theme';

const EDGE_WIDTH = 7;
const STRIPE_WIDTH = 11;

// iOS ignores `patternTransform`, so each stripe is slanted by its own points.
const getStripePoints = (index, period) => {
  const left = index * STRIPE_WIDTH;
  const right = left + STRIPE_WIDTH;
  return `${left},0 ${right},0 ${right - period},${period} ${
    left - period
  },${period}`;
};

const StripedFill = ({ colors, width }) => {
  // Equal colors make an equal pattern, so rows may share the id.
  const patternId = `stripes${colors.join('').replace(/#/g, '')}`;
  const period = STRIPE_WIDTH * colors.length;
  return (
    <>
      <Defs>
        <Pattern
          id={patternId}
          width={period}
          height={period}
          patternUnits="userSpaceOnUse"
        >
          {[...colors, ...colors].map((color, index) => (
            <Polygon
              key={index}
              points={getStripePoints(index, period)}
              fill={color}
            />
          ))}
        </Pattern>
      </Defs>
      <Rect width={width} height="100%" fill={`url(#${patternId})`} />
    </>
  );
};

/** Fills a cell with its group's tint: striped for several groups, gray for an unknown one. */
const GroupBackground = ({ groups }) => {
  const { surface } = useColors();
  const colors = groups.map(group => group.colorHex ?? UNKNOWN_GROUP_COLOR);
  if (colors.length > 1) {
    return (
      <View testID="group-stripes" style={StyleSheet.absoluteFill}>
        <Svg style={styles.stripes}>
          <StripedFill
            width="100%"
            colors={colors.map(color => getGroupTint(color, surface))}
          />
          <StripedFill width={EDGE_WIDTH} colors={colors} />
        </Svg>
      </View>
    );
  }
  const color = colors[0] ?? UNKNOWN_GROUP_COLOR;
  return (
    <View
      testID="group-tint"
      style={[
        StyleSheet.absoluteFill,
        styles.edge,
        {
          borderLeftColor: color,
          backgroundColor: getGroupTint(color, surface),
        },
      ]}
    />
  );
};

const styles = StyleSheet.create({
  stripes: { width: '100%', height: '100%' },
  edge: { borderLeftWidth: EDGE_WIDTH },
});

export default GroupBackground;

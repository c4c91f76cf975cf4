import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  Ellipse,
  G,
  Path,
  RadialGradient,
  Stop,
} from 'react-native-svg';
import { FOLIAGE_COLORS, FRUIT_COLORS } from '../theme';

const LEAF = 'M61 25c2-10 12-15 22-12-2 10-12 15-22 12z';
const STEM = 'M60 31q0-9-4-15';

/** Returns `[x, y, radius]` for rows of berries, centered on the drawing. */
const createCluster = (rowSizes, top, radius) =>
  rowSizes
    .flatMap((size, row) =>
      Array.from({ length: size }, (_, index) => [
        60 + (index - (size - 1) / 2) * radius * 1.85,
        top + row * radius * 1.55,
        radius,
      ]),
    )
    .reverse();

// Paths on a 120 by 90 canvas. The first drawing whose pattern matches is used.
const DRAWINGS = {
  apple: {
    pattern: /apple/i,
    body: 'M60 30c-12-8-28-1-28 18 0 16 11 31 21 30q7-3 14 0c10 1 21-14 21-30 0-19-16-26-28-18z',
  },
  peach: {
    pattern: /peach|nectarine|apricot/i,
    body: 'M60 28c-14-7-30 2-30 20s17 25 30 32c13-7 30-14 30-32S74 21 60 28z',
    detail: 'M61 30c10 9 12 26 3 41',
  },
  pear: {
    pattern: /pear/i,
    body: 'M60 24c-13 0-10 14-16 22C32 62 42 80 60 80s28-18 16-34c-6-8-3-22-16-22z',
  },
  strawberry: {
    pattern: /strawberr/i,
    body: 'M60 26c-14-4-27 2-26 15 1 17 17 39 26 39s25-22 26-39c1-13-12-19-26-15z',
    detail:
      'M44 43v2M55 44v2M66 44v2M77 43v2M49 54v2M60 55v2M71 54v2M55 65v2M65 65v2',
    leaf: 'M60 22l-14-4 3 7-11 6 13 1-1 7 10-6 10 6-1-7 13-1-11-6 3-7z',
    stem: 'M60 23q0-6 3-10',
  },
  grape: {
    pattern: /grape|muscadine/i,
    berries: createCluster([4, 3, 2, 1], 35, 8),
  },
  blueberry: {
    pattern: /blueberr/i,
    berries: [
      [61, 40, 15],
      [44, 60, 16],
      [76, 62, 15],
    ],
    detail:
      'M38 60l4-3 4 3-1 5h-5zM75 62l4-3 4 3-1 5h-5zM58 38l3-2 4 2-1 4h-5z',
    stem: 'M61 26q0-6-4-11',
  },
  bramble: {
    pattern: /blackberr|raspberr|caneberr/i,
    berries: createCluster([3, 4, 3, 4, 3, 2], 32, 5.6),
  },
  cherry: {
    pattern: /cherr/i,
    berries: [
      [45, 63, 14],
      [75, 65, 14],
    ],
    stem: 'M46 51q3-17 15-27 9 12 13 29',
  },
  cranberry: {
    pattern: /cranberr/i,
    berries: createCluster([2, 3], 46, 13),
    detail: 'M36 71v1M60 72v1M84 71v1',
    stem: 'M61 24q-4 6-10 11M61 24q3 6 9 11',
  },
  blossom: {
    berries: [
      [60, 33, 12],
      [76, 45, 12],
      [70, 64, 12],
      [50, 64, 12],
      [44, 45, 12],
    ],
    detail: 'M60 50v-8M60 50l8-3M60 50l5 7M60 50l-5 7M60 50l-8-3',
    leaf: 'M72 33c2-10 12-15 22-12-2 10-12 15-22 12z',
    stem: '',
  },
};

/** A drawing of the fruit in `cropName`, or of a blossom, that fills its parent. */
const CropIllustration = ({ cropName }) => {
  const fruit =
    Object.keys(DRAWINGS).find(key =>
      DRAWINGS[key].pattern?.test(cropName ?? ''),
    ) ?? 'blossom';
  const {
    body,
    berries = [],
    detail,
    leaf = LEAF,
    stem = STEM,
  } = DRAWINGS[fruit];
  const colors = FRUIT_COLORS[fruit];
  const gradientId = useId();
  return (
    <View
      aria-hidden
      style={[styles.container, { backgroundColor: colors.ground }]}
    >
      <Svg viewBox="0 0 120 90" style={styles.drawing}>
        <Defs>
          <RadialGradient
            id={gradientId}
            cx="35%"
            cy="32%"
            fx="35%"
            fy="32%"
            r="75%"
          >
            <Stop offset={0} stopColor={colors.light} />
            <Stop offset={1} stopColor={colors.dark} />
          </RadialGradient>
        </Defs>
        <Ellipse
          cx={60}
          cy={81}
          rx={24}
          ry={3}
          fill={colors.dark}
          opacity={0.15}
        />
        {body && <Path d={body} fill={`url(#${gradientId})`} />}
        {berries.map(([cx, cy, r], index) => (
          <Circle
            key={index}
            cx={cx}
            cy={cy}
            r={r}
            fill={`url(#${gradientId})`}
          />
        ))}
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          {detail && <Path d={detail} stroke={colors.detail} strokeWidth={2} />}
          {stem ? (
            <Path d={stem} stroke={FOLIAGE_COLORS.stem} strokeWidth={2.6} />
          ) : null}
        </G>
        <Path d={leaf} fill={FOLIAGE_COLORS.leaf} />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { flex: 1 },
  drawing: { position: 'absolute', width: '100%', height: '100%' },
});

export default memo(CropIllustration);

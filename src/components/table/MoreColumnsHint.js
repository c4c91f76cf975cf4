import { Animated } from 'react-native';
import { createStylesHook } from '../../theme';
import Icon from '../Icon';

const HINT_WIDTH = 16;

/** A chevron at the header's right edge, which fades as `scrollX` nears `maxOffset`. */
const MoreColumnsHint = ({ scrollX, maxOffset, viewportWidth }) => {
  const styles = useStyles();
  const opacity = scrollX.interpolate({
    inputRange: [maxOffset - HINT_WIDTH, maxOffset],
    outputRange: [1, 0],
    extrapolate: 'clamp',
  });
  return (
    <Animated.View
      style={[
        styles.hint,
        {
          left: viewportWidth - HINT_WIDTH,
          opacity,
          transform: [{ translateX: scrollX }],
        },
      ]}
    >
      <Icon name="chevron-forward" size={14} color="onAction" />
    </Animated.View>
  );
};

const useStyles = createStylesHook(colors => ({
  hint: {
    position: 'absolute',
    top: 10,
    bottom: 10,
    width: HINT_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: HINT_WIDTH / 2,
    borderBottomLeftRadius: HINT_WIDTH / 2,
    backgroundColor: colors.action,
    pointerEvents: 'none',
  },
}));

export default MoreColumnsHint;

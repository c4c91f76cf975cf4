import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { useIsShortWindow } from '../hooks/useIsShortWindow';
import { GAP, GUTTER, RADII, SHADOWS, createStylesHook } from '../theme';
import AppText from './AppText';
import Bar from './Bar';
import IconButton from './IconButton';

const BackButton = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      variant="header"
      icon="arrow-back"
      label={t('actions.back')}
      onPress={() => navigation.goBack()}
    />
  );
};

/**
 * The app's one header. `leading` replaces the back button (null for none),
 * `actions` are on the right, and `children` (search, tabs) are below.
 */
const Header = ({
  title,
  titleVariant = 'title',
  subtitle,
  leading = <BackButton />,
  actions,
  children,
}) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isShort = useIsShortWindow();
  const isLargeText = useIsLargeText();
  const verticalPadding = isShort || isLargeText ? 8 : 16;
  return (
    <Bar
      style={[
        styles.header,
        isShort && styles.sideBySide,
        {
          paddingTop: insets.top + verticalPadding,
          paddingBottom: verticalPadding,
          paddingLeft: insets.left + GUTTER,
          paddingRight: insets.right + GUTTER,
        },
      ]}
    >
      <View style={[styles.row, isShort && styles.flexible]}>
        {leading}
        {title && (
          <View style={styles.flexible}>
            <AppText
              role="heading"
              variant={titleVariant}
              numberOfLines={3}
              color="onPrimary"
            >
              {title}
            </AppText>
            {subtitle ? (
              <AppText
                variant="detail"
                numberOfLines={3}
                color="onPrimaryMuted"
              >
                {subtitle}
              </AppText>
            ) : null}
          </View>
        )}
        {actions}
      </View>
      {children && <View style={isShort && styles.flexible}>{children}</View>}
    </Bar>
  );
};

const useStyles = createStylesHook(colors => ({
  header: {
    zIndex: 1,
    gap: GAP,
    borderBottomLeftRadius: RADII.header,
    borderBottomRightRadius: RADII.header,
    backgroundColor: colors.primary,
    boxShadow: SHADOWS.raised,
  },
  sideBySide: { flexDirection: 'row', alignItems: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  flexible: { flex: 1 },
}));

export default Header;

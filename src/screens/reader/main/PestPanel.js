import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';
import AppText from '../../../components/AppText';
import BottomBar from '../../../components/BottomBar';
import Button from '../../../components/Button';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import {
  DETAIL_LINK,
  FINDER_LINK,
  TABLE_LINKS,
} from '../../../constants/pestLinks';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useIsShortWindow } from '../../../hooks/useIsShortWindow';
import { RADII, TOUCH_TARGET, createStylesHook } from '../../../theme';

const MIN_HEIGHT_FOR_ICONS = 640;

const DESTINATIONS = [DETAIL_LINK, ...TABLE_LINKS];

/** The selected pest, with the buttons that lead to its pages and tables. */
const PestPanel = ({ pest }) => {
  const { t } = useTranslation('reader');
  const styles = useStyles();
  const navigation = useNavigation();
  const isShort = useIsShortWindow();
  const isLargeText = useIsLargeText();
  const { height } = useWindowDimensions();
  const isCompact = isLargeText || height < MIN_HEIGHT_FOR_ICONS;
  const openRoute = route => navigation.navigate(route, { pestId: pest.id });

  return (
    <BottomBar style={isShort && styles.sideBySide}>
      <View style={[styles.heading, isShort && styles.flexible]}>
        <View style={styles.names}>
          <AppText
            role="heading"
            numberOfLines={3}
            variant={isCompact ? 'item' : 'heading'}
          >
            {pest.name}
          </AppText>
          {pest.scientificName && !isCompact ? (
            <AppText variant="value" color="textSecondary" isItalic>
              {pest.scientificName}
            </AppText>
          ) : null}
        </View>
        <Button
          variant="secondary"
          isCompact
          label={t(FINDER_LINK.textKey)}
          onPress={() => openRoute(FINDER_LINK.route)}
          style={styles.finder}
        />
      </View>
      <View style={[styles.destinations, isShort && styles.flexible]}>
        {DESTINATIONS.map(({ route, icon, textKey }, index) => {
          const color = index === 0 ? 'onAction' : 'action';
          return (
            <Touchable
              key={route}
              onPress={() => openRoute(route)}
              style={[styles.destination, index === 0 && styles.primary]}
            >
              {!isCompact && <Icon name={icon} size={22} color={color} />}
              <AppText variant="badge" color={color} isCentered>
                {t(textKey)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </BottomBar>
  );
};

const useStyles = createStylesHook(colors => ({
  sideBySide: { flexDirection: 'row', alignItems: 'center' },
  flexible: { flex: 1 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  names: { flex: 1 },
  finder: { maxWidth: '55%' },
  destinations: { flexDirection: 'row', gap: 8 },
  destination: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    paddingHorizontal: 4,
    paddingVertical: 8,
    borderRadius: RADII.image,
    backgroundColor: colors.tint,
  },
  primary: { backgroundColor: colors.action },
}));

export default PestPanel;

import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import { RADII, createStylesHook } from '../../../theme';

/** Looks like the search box, and opens the screen that has the real one. */
const SearchButton = ({ onPress }) => {
  const { t } = useTranslation('reader');
  const styles = useStyles();
  return (
    <Touchable
      aria-label={t('crops.search')}
      onPress={onPress}
      style={styles.button}
    >
      <Icon name="search" color="onPrimary" />
      <AppText color="onPrimaryMuted" style={styles.text}>
        {t('crops.searchHint')}
      </AppText>
    </Touchable>
  );
};

const useStyles = createStylesHook(colors => ({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: RADII.field,
    backgroundColor: colors.primaryRaised,
  },
  text: { flex: 1, fontSize: 15 },
}));

export default SearchButton;

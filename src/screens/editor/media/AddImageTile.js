import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import { RADII, createStylesHook, useColors } from '../../../theme';

const AddImageTile = ({ isBusy, disabled, style, onPress }) => {
  const { t } = useTranslation('editor');
  const styles = useStyles();
  const colors = useColors();
  return (
    <Touchable
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={onPress}
      style={[styles.tile, style]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.accent} />
      ) : (
        <Icon name="add" size={26} />
      )}
      <AppText variant="badge" color="action" isCentered>
        {t('media.addImage')}
      </AppText>
    </Touchable>
  );
};

const useStyles = createStylesHook(colors => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: 6,
    borderRadius: RADII.image,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
}));

export default AddImageTile;

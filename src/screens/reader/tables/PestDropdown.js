import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import PestSheet from '../../../components/PestSheet';
import Touchable from '../../../components/Touchable';
import { RADII, TOUCH_TARGET, createStylesHook } from '../../../theme';

/** The header's dropdown, which changes the route's pest in place. */
const PestDropdown = ({ pest }) => {
  const { t } = useTranslation('reader');
  const styles = useStyles();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={t('main.choosePest', { pest: pest.name })}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <AppText
          variant="badge"
          color="onPrimary"
          numberOfLines={3}
          style={styles.name}
        >
          {pest.name}
        </AppText>
        <Icon name="chevron-down" size={16} color="onPrimary" />
      </Touchable>
      {isOpen && (
        <PestSheet
          cropId={pest.cropId}
          kind={pest.kind}
          value={pest.id}
          onSelect={pestId => navigation.setParams({ pestId })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

const useStyles = createStylesHook(colors => ({
  button: {
    maxWidth: '37%',
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: 8,
    paddingRight: 5,
    paddingVertical: 4,
    borderRadius: RADII.control,
    backgroundColor: colors.primaryRaised,
  },
  name: { flexShrink: 1, lineHeight: 16 },
}));

export default PestDropdown;

import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Card from '../../../components/Card';
import Divider from '../../../components/Divider';
import ListRow from '../../../components/ListRow';
import { FINDER_LINK, TABLE_LINKS } from '../../../constants/pestLinks';

/** Leads from a pest's summary, which a search can open directly, to its sprays. */
const SprayLinks = ({ pestId }) => {
  const { t } = useTranslation('reader');
  const navigation = useNavigation();
  return (
    <Card style={styles.card}>
      {[FINDER_LINK, ...TABLE_LINKS].map(({ route, icon, textKey }, index) => (
        <Fragment key={route}>
          {index > 0 && <Divider />}
          <ListRow
            icon={icon}
            title={t(textKey)}
            onPress={() => navigation.navigate(route, { pestId })}
          />
        </Fragment>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({ card: { gap: 4, paddingVertical: 8 } });

export default SprayLinks;

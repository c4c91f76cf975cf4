import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCatalog } from '../hooks/useCatalog';
import { RADII } from '../theme';
import MediaImage from './MediaImage';
import OptionSheet from './OptionSheet';

/** The pest dropdown's list: the pests of one crop and kind. Other props go to `OptionSheet`. */
const PestSheet = ({ cropId, kind, ...props }) => {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const options = catalog.getPestsOfKind(cropId, kind).map(pest => ({
    value: pest.id,
    label: pest.name,
    detail: pest.scientificName,
    leading: (
      <MediaImage
        mediaKey={catalog.getPestThumbnailKey(pest)}
        kind={kind}
        style={styles.thumbnail}
      />
    ),
  }));
  return (
    <OptionSheet
      title={t(`kinds.${kind}`)}
      subtitle={catalog.getCrop(cropId).name}
      options={options}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  thumbnail: { width: 52, height: 44, borderRadius: RADII.control },
});

export default PestSheet;

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCatalog } from '../hooks/useCatalog';
import { RADII } from '../theme';
import MediaImage from './MediaImage';
import OptionSheet from './OptionSheet';

/** The pests of one crop, and of `kind` if given. Other props go to `OptionSheet`. */
const PestSheet = ({ cropId, kind, ...props }) => {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const pests = kind
    ? catalog.getPestsOfKind(cropId, kind)
    : catalog.getCropPests(cropId);
  const options = pests.map(pest => ({
    value: pest.id,
    label: pest.name,
    detail: pest.scientificName,
    leading: (
      <MediaImage
        mediaKey={catalog.getPestThumbnailKey(pest)}
        kind={pest.kind}
        style={styles.thumbnail}
      />
    ),
  }));
  return (
    <OptionSheet
      title={kind && t(`kinds.${kind}`)}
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

import GroupBadges from '../../../components/GroupBadges';
import { useCatalog } from '../../../hooks/useCatalog';

/** A recorded product's groups, in the colors of today's catalog. */
const RecordedGroups = ({ product }) => {
  const catalog = useCatalog();
  const groups = product.groups.flatMap(({ scheme, code }) =>
    catalog.getIngredientGroups({ groupScheme: scheme, groupCode: code }),
  );
  return (
    <GroupBadges groups={groups} hasUnknownGroup={product.hasUnknownGroup} />
  );
};

export default RecordedGroups;

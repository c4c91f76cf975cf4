import { useNavigation } from '@react-navigation/native';
import BottomBar from '../../../components/BottomBar';
import Button from '../../../components/Button';
import { useSprayLogText } from './useSprayLogText';

const RecordSprayBar = ({ blockId }) => {
  const t = useSprayLogText();
  const navigation = useNavigation();
  return (
    <BottomBar>
      <Button
        icon="add"
        label={t('recordSpray')}
        onPress={() => navigation.navigate('SprayRecordForm', { blockId })}
      />
    </BottomBar>
  );
};

export default RecordSprayBar;

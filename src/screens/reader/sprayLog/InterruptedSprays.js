import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import Notice from '../../../components/Notice';
import { selectInterruptedSprays } from '../../../store/formBackups';
import { useSprayLogText } from './useSprayLogText';

/** Offers each spray form that had unsaved input when the app last stopped. */
const InterruptedSprays = ({ style }) => {
  const t = useSprayLogText();
  const navigation = useNavigation();
  return useSelector(selectInterruptedSprays).map(({ id, inputs }) => (
    <Notice
      key={id}
      tone="warning"
      icon="clipboard-outline"
      title={t('interrupted.title')}
      message={inputs.entries.map(entry => entry.name).join(', ') || undefined}
      actionLabel={t('interrupted.action')}
      onAction={() => navigation.navigate('SprayRecordForm', { recordId: id })}
      style={style}
    />
  ));
};

export default InterruptedSprays;

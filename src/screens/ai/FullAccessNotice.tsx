import { useNavigation } from '@react-navigation/native';
import { Notice } from '../../components/Notice';
import { useStrings } from '../../hooks/useStrings';
import { aiStrings } from '../../localization/aiStrings';
import { useAssumedFullAccess } from './useProvider';

export function FullAccessNotice() {
  const navigation = useNavigation();
  const strings = useStrings(aiStrings);
  if (useAssumedFullAccess()) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      title={strings.fullAccessTitle}
      message={strings.fullAccessMessage}
      action={{
        label: strings.fullAccessAction,
        onPress: () => navigation.navigate('SetupGuide'),
      }}
    />
  );
}

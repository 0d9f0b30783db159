import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import type { TileAppearance } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { Separator } from '../../components/Separator';
import { useAppServices } from '../../hooks/useAppRuntime';
import { useSetupStatus } from '../../hooks/useAppState';
import { useStrings } from '../../hooks/useStrings';
import { setupStrings } from '../../localization/setupStrings';
import type { SetupState } from '../../services/SystemSetup';
import { SPACING } from '../../styles/metrics';
import { SetupButton } from './SetupButton';
import { SetupSteps } from './SetupSteps';

function getStateTile(state: SetupState, offIcon: IconName): TileAppearance {
  const tiles: Record<SetupState, TileAppearance> = {
    on: { icon: 'checkmark', accent: 'green' },
    off: { icon: offIcon, accent: 'amber' },
    unconfirmed: { icon: 'help', accent: 'gray' },
  };
  return tiles[state];
}

export function SetupCard() {
  const navigation = useNavigation();
  const { platform } = useAppServices();
  const strings = useStrings(setupStrings);
  const { keyboardEnabled, keyboardSelected, fullAccess } = useSetupStatus();
  const openGuide = () => navigation.navigate('SetupGuide');
  const isComplete =
    keyboardEnabled === 'on' &&
    (platform === 'ios' ? fullAccess : keyboardSelected) === 'on';
  return (
    <Card isPadded={false}>
      <Row
        {...getStateTile(keyboardEnabled, 'keypad-outline')}
        title={strings.keyboardEnabled[keyboardEnabled]}
        caption={strings.keyboardEnabledCaption[keyboardEnabled]}
        onPress={openGuide}
      />
      <Separator />
      {platform === 'ios' ? (
        <Row
          {...getStateTile(fullAccess, 'key-outline')}
          title={strings.fullAccess[fullAccess]}
          caption={strings.fullAccessCaption}
          onPress={openGuide}
        />
      ) : (
        <Row
          {...getStateTile(keyboardSelected, 'swap-horizontal')}
          title={strings.keyboardSelected[keyboardSelected]}
          caption={strings.keyboardSelectedCaption}
          onPress={openGuide}
        />
      )}
      {!isComplete && (
        <View style={styles.nextStep}>
          <SetupButton />
          {keyboardEnabled === 'off' && <SetupSteps />}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  nextStep: { gap: SPACING.lg, padding: SPACING.lg, paddingTop: SPACING.xs },
});

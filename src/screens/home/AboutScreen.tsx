import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { version } from '../../../package.json';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { PushedScreen } from '../../components/PushedScreen';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { useStrings } from '../../hooks/useStrings';
import { aboutStrings } from '../../localization/aboutStrings';
import { commonStrings } from '../../localization/commonStrings';
import { SPACING } from '../../styles/metrics';
import { AppIcon } from './AppIcon';

export function AboutScreen() {
  const navigation = useNavigation();
  const strings = useStrings(aboutStrings);
  const { appName } = useStrings(commonStrings);
  return (
    <PushedScreen title={strings.title}>
      <View style={styles.brand}>
        <AppIcon size={88} />
        <AppText variant="largeTitle" style={styles.name}>
          {appName}
        </AppText>
        <AppText tone="secondary">{strings.version(version)}</AppText>
      </View>
      <Card title={strings.storyTitle}>
        <AppText tone="secondary">{strings.story}</AppText>
      </Card>
      <RowGroup>
        <Row
          icon="document-text-outline"
          title={strings.licences}
          caption={strings.licencesCaption}
          onPress={() => navigation.navigate('Licences')}
        />
      </RowGroup>
    </PushedScreen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', paddingVertical: SPACING.lg },
  name: { marginTop: SPACING.md },
});

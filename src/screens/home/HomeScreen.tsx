import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { ScreenFrame } from '../../components/ScreenFrame';
import { useStrings } from '../../hooks/useStrings';
import { aboutStrings } from '../../localization/aboutStrings';
import { commonStrings } from '../../localization/commonStrings';
import { homeStrings } from '../../localization/homeStrings';
import { privacyStrings } from '../../localization/privacyStrings';
import { typingGuideStrings } from '../../localization/typingGuideStrings';
import { useAppSelector } from '../../store/createAppStore';
import { SPACING } from '../../styles/metrics';
import { AppIcon } from './AppIcon';
import { QuickSettings } from './QuickSettings';
import { SetupCard } from './SetupCard';
import { TabLinks } from './TabLinks';
import { TryTypingCard } from './TryTypingCard';

function InformationLinks() {
  const navigation = useNavigation();
  const strings = useStrings(homeStrings);
  const guide = useStrings(typingGuideStrings);
  const privacy = useStrings(privacyStrings);
  const about = useStrings(aboutStrings);
  return (
    <RowGroup>
      <Row
        icon="hand-left-outline"
        accent="pink"
        title={guide.title}
        caption={strings.typingGuideCaption}
        onPress={() => navigation.navigate('TypingGuide')}
      />
      <Row
        icon="shield-checkmark-outline"
        accent="green"
        title={privacy.title}
        onPress={() => navigation.navigate('Privacy')}
      />
      <Row
        icon="information-circle-outline"
        title={about.title}
        onPress={() => navigation.navigate('About')}
      />
    </RowGroup>
  );
}

export function HomeScreen() {
  const strings = useStrings(homeStrings);
  const { appName } = useStrings(commonStrings);
  // The set-up card's height depends on the status, so the cards wait for it instead of jumping.
  const isSetupLoaded = useAppSelector(state => state.setup.isLoaded);
  return (
    <ScreenFrame>
      <View style={styles.brand}>
        <AppIcon size={54} />
        <View style={styles.texts}>
          <AppText role="heading" variant="largeTitle" style={styles.name}>
            {appName}
          </AppText>
          <AppText variant="caption" tone="secondary">
            {strings.tagline}
          </AppText>
        </View>
      </View>
      {isSetupLoaded && (
        <>
          <SetupCard />
          <TryTypingCard />
          <QuickSettings />
          <TabLinks />
          <InformationLinks />
        </>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  texts: { flex: 1 },
  name: { fontSize: 27, lineHeight: 34 },
});

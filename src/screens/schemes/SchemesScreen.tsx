import { useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Footnote } from '../../components/Footnote';
import { TabScreen } from '../../components/TabScreen';
import { useSchemes } from '../../hooks/useAppState';
import { useListContentStyle } from '../../hooks/useListContentStyle';
import { useStrings } from '../../hooks/useStrings';
import { navigationStrings } from '../../localization/navigationStrings';
import { schemesStrings } from '../../localization/schemesStrings';
import type { Scheme } from '../../storage/models';
import { SPACING } from '../../styles/metrics';
import { SchemeImportSection } from './import/SchemeImportSection';
import { useSchemeImport } from './import/useSchemeImport';
import { SchemeCard } from './SchemeCard';

export function SchemesScreen() {
  const navigation = useNavigation();
  const strings = useStrings(schemesStrings);
  const { tabs } = useStrings(navigationStrings);
  const schemes = useSchemes();
  const contentStyle = useListContentStyle();
  const { isBusy, startImport } = useSchemeImport();
  const listRef = useRef<FlashListRef<Scheme>>(null);

  const handleImport = () => {
    // The progress card appears above the first scheme.
    listRef.current?.scrollToTop();
    startImport();
  };

  return (
    <TabScreen
      title={tabs.Schemes}
      isScrollable={false}
      action={
        <Button
          isCompact
          icon="add"
          label={strings.import}
          isDisabled={isBusy}
          onPress={handleImport}
        />
      }
    >
      <FlashList
        ref={listRef}
        data={schemes}
        keyExtractor={scheme => scheme.id}
        contentContainerStyle={contentStyle}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={SchemeImportSection}
        ListFooterComponent={<Footnote>{strings.importHint}</Footnote>}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <SchemeCard
              scheme={item}
              onPress={() =>
                navigation.navigate('SchemeDetail', { schemeId: item.id })
              }
            />
          </View>
        )}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: SPACING.md },
});

import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { dictionaries, software } from '../../../assets/licences.json';
import { AppText } from '../../components/AppText';
import { ListCell } from '../../components/ListCell';
import { PushedScreen } from '../../components/PushedScreen';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { SectionTitle } from '../../components/SectionTitle';
import { Sheet } from '../../components/Sheet';
import { useListContentStyle } from '../../hooks/useListContentStyle';
import { useStrings } from '../../hooks/useStrings';
import { aboutStrings } from '../../localization/aboutStrings';
import { SPACING } from '../../styles/metrics';

type Notice = (typeof software)[number];

export function LicencesScreen() {
  const strings = useStrings(aboutStrings);
  const contentStyle = useListContentStyle();
  const [notice, setNotice] = useState(software[0]);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const showNotice = (selectedNotice: Notice) => {
    setNotice(selectedNotice);
    setIsSheetOpen(true);
  };

  const header = (
    <View style={styles.header}>
      <RowGroup
        title={strings.dictionaries}
        footnote={strings.dictionariesNote}
      >
        {dictionaries.map(source => (
          <Row
            key={source.name}
            title={source.name}
            badge={source.licence}
            caption={source.authors}
            onPress={() => showNotice(source)}
          />
        ))}
      </RowGroup>
      <SectionTitle title={strings.software} />
    </View>
  );

  return (
    <PushedScreen title={strings.licences} isScrollable={false}>
      <FlashList
        data={software}
        keyExtractor={item => item.name}
        contentContainerStyle={contentStyle}
        ListHeaderComponent={header}
        renderItem={({ item, index }) => (
          <ListCell
            isFirst={index === 0}
            isLast={index === software.length - 1}
          >
            <Row
              title={item.name}
              badge={item.licence}
              onPress={() => showNotice(item)}
            />
          </ListCell>
        )}
      />
      <Sheet
        isOpen={isSheetOpen}
        title={notice.name}
        onClose={() => setIsSheetOpen(false)}
      >
        {notice.text.split('\n\n').map((paragraph, index) => (
          <AppText key={index} selectable variant="caption" tone="secondary">
            {paragraph}
          </AppText>
        ))}
      </Sheet>
    </PushedScreen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingBottom: SPACING.sm },
});

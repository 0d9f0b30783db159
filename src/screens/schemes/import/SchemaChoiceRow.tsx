import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { useColors } from '../../../hooks/useColors';
import { useEnvironment } from '../../../hooks/useEnvironment';
import type { SchemaChoice } from '../../../importer/rime/listSchemas';
import { getImportFailureMessage } from '../../../localization/importFailureStrings';
import { RADIUS, SPACING } from '../../../styles/metrics';

interface SchemaChoiceRowProps {
  choice: SchemaChoice;
  isSelected: boolean;
  onPress(): void;
}

export function SchemaChoiceRow({
  choice: { id, name, failure },
  isSelected,
  onPress,
}: SchemaChoiceRowProps) {
  const colors = useColors();
  const { language } = useEnvironment();
  const texts = (
    <View style={styles.texts}>
      <AppText
        variant="body"
        tone={failure ? 'secondary' : 'text'}
        numberOfLines={2}
      >
        {name}
      </AppText>
      <AppText variant="caption" tone="secondary">
        {failure ? getImportFailureMessage(failure, language) : id}
      </AppText>
    </View>
  );
  // Not a disabled button, whose fading would make the reason hard to read.
  if (failure) {
    return (
      <View accessible style={styles.row}>
        <Icon name="ban-outline" size={24} color={colors.secondaryText} />
        {texts}
      </View>
    );
  }
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.row,
        {
          backgroundColor: isSelected ? colors.primaryTint : colors.controlFill,
        },
      ]}
    >
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={isSelected ? colors.primaryText : colors.secondaryText}
      />
      {texts}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 56,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.md,
  },
  texts: { flex: 1 },
});

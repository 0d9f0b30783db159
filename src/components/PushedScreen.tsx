import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../hooks/useStrings';
import { commonStrings } from '../localization/commonStrings';
import {
  MAX_CONTROL_FONT_SCALE,
  MIN_TARGET_SIZE,
  SPACING,
} from '../styles/metrics';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ScreenFrame, type ScreenContentProps } from './ScreenFrame';

interface PushedScreenProps extends ScreenContentProps {
  title: string;
  /** An `IconButton`, or a plain compact `Button`. */
  action?: ReactNode;
}

export function PushedScreen({
  title,
  action,
  ...contentProps
}: PushedScreenProps) {
  const navigation = useNavigation();
  const strings = useStrings(commonStrings);
  const header = (
    <View style={styles.header}>
      <View style={styles.side}>
        <IconButton
          icon="chevron-back"
          size={26}
          label={strings.back}
          onPress={navigation.goBack}
        />
      </View>
      <AppText
        role="heading"
        variant="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={[styles.side, styles.action]}>{action}</View>
    </View>
  );
  return <ScreenFrame {...contentProps} header={header} />;
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    paddingHorizontal: SPACING.xs,
  },
  side: { flex: 1, minWidth: MIN_TARGET_SIZE, flexDirection: 'row' },
  action: { justifyContent: 'flex-end' },
  title: { maxWidth: '56%', fontSize: 17 },
});

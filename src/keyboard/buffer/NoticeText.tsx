import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { KeyboardIcon } from '../components/KeyboardIcon';
import { KeyboardText } from '../components/KeyboardText';
import { usePalette } from '../usePalette';

interface NoticeTextProps {
  text: string;
  isError?: boolean;
}

export function NoticeText({ text, isError = false }: NoticeTextProps) {
  const palette = usePalette();
  const color = isError ? palette.errorText : palette.secondaryText;
  useAnnouncement(text);
  return (
    <View role={isError ? 'alert' : 'status'} style={styles.row}>
      <KeyboardIcon
        name={isError ? 'alert-circle-outline' : 'information-circle-outline'}
        size={15}
        color={color}
      />
      <KeyboardText size={12} color={color} style={styles.text}>
        {text}
      </KeyboardText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 11,
    paddingVertical: 3,
  },
  text: { flexShrink: 1, lineHeight: 15 },
});

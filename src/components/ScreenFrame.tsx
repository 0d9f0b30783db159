import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { useColors } from '../hooks/useColors';
import { useBottomInset } from '../hooks/useListContentStyle';
import { MAX_CONTENT_WIDTH, SPACING } from '../styles/metrics';
import { PreviewDock } from './PreviewDock';
import { ScreenScrollView } from './ScreenScrollView';

export interface ScreenContentProps {
  /** False when the children hold their own list. */
  isScrollable?: boolean;
  /** Pinned below the content. */
  footer?: ReactNode;
  /** The live keyboard: pinned below the content, or beside it in landscape. */
  preview?: ReactNode;
  children: ReactNode;
}

export function ScreenFrame({
  header,
  isScrollable = true,
  footer,
  preview,
  children,
}: ScreenContentProps & { header?: ReactNode }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const paddingBottom = Math.max(useBottomInset(), SPACING.sm);
  const isSplit = Boolean(preview) && frame.width > frame.height;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.page }]}
    >
      <View
        style={[
          styles.column,
          !isSplit && {
            maxWidth: MAX_CONTENT_WIDTH + insets.left + insets.right,
          },
          {
            paddingTop: insets.top,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}
      >
        {header}
        <View style={[styles.fill, isSplit && styles.split]}>
          <View style={styles.fill}>
            {isScrollable ? (
              <ScreenScrollView>{children}</ScreenScrollView>
            ) : (
              children
            )}
            {footer ? (
              <View style={[styles.footer, { paddingBottom }]}>{footer}</View>
            ) : null}
          </View>
          {preview ? (
            <PreviewDock isBesideContent={isSplit}>{preview}</PreviewDock>
          ) : null}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, width: '100%', alignSelf: 'center' },
  split: { flexDirection: 'row' },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.sm,
  },
});

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../styles/metrics';
import { AppText } from './AppText';

interface FootnoteProps {
  isCentered?: boolean;
  children: ReactNode;
}

/** A caption on the page, aligned with the text inside the cards. */
export function Footnote({ isCentered, children }: FootnoteProps) {
  return (
    <AppText
      variant="caption"
      tone="secondary"
      isCentered={isCentered}
      style={styles.footnote}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: SPACING.lg },
});

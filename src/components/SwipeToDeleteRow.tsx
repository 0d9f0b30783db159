import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useColors } from '../hooks/useColors';
import { SPACING } from '../styles/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface SwipeToDeleteRowProps {
  deleteLabel: string;
  onDelete(): void;
  children: ReactNode;
}

/** A swipe reveals the delete button. Screen readers skip it, so `children` must offer deletion too. */
export function SwipeToDeleteRow({
  deleteLabel,
  onDelete,
  children,
}: SwipeToDeleteRowProps) {
  const colors = useColors();
  return (
    <Swipeable
      overshootRight={false}
      childrenContainerStyle={{ backgroundColor: colors.card }}
      renderRightActions={(_progress, _translation, swipeable) => (
        <Touchable
          aria-hidden
          style={[styles.action, { backgroundColor: colors.errorFill }]}
          onPress={() => {
            swipeable.reset();
            onDelete();
          }}
        >
          <Icon name="trash-outline" color={colors.onPrimaryFill} />
          <AppText variant="label" tone="onPrimary" numberOfLines={1}>
            {deleteLabel}
          </AppText>
        </Touchable>
      )}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: {
    width: 84,
    paddingHorizontal: SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

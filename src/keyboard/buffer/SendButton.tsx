import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from '../../hooks/useStore';
import { useStrings } from '../../hooks/useStrings';
import { bufferStrings } from '../../localization/bufferStrings';
import {
  CONTROL_RADIUS,
  DISABLED_OPACITY,
  MIN_TARGET_SIZE,
} from '../../styles/keyboardMetrics';
import { getAccessibilityProps } from '../components/getAccessibilityProps';
import { KeyboardIcon } from '../components/KeyboardIcon';
import { KeyboardText } from '../components/KeyboardText';
import { useKeyboardRuntime } from '../KeyboardRuntime';
import { usePalette } from '../usePalette';
import { ProgressFill } from './ProgressFill';
import { useBufferAction, useBufferState } from './useBuffer';
import { HOLD_DURATION_MS, useHoldGesture } from './useHoldGesture';

const SECOND_MS = 1000;

/** The whole seconds until the next timed insertion; null while none is due. */
function useCountdownSeconds(): number | null {
  const { session, services } = useKeyboardRuntime();
  const countdown = useStore(
    session.buffer.timedInsertion.state,
    state => state.countdown,
  );
  const [tickTime, setTickTime] = useState(0);
  useEffect(() => {
    const { scheduler } = services;
    return countdown
      ? scheduler.startTimer(() => setTickTime(scheduler.getTime()), SECOND_MS)
      : undefined;
  }, [services, countdown, tickTime]);
  if (countdown === null) {
    return null;
  }
  const remainingMs = Math.min(
    countdown.durationMs,
    countdown.endTime - tickTime,
  );
  return Math.max(1, Math.round(remainingMs / SECOND_MS));
}

interface SendButtonProps {
  isIconOnly: boolean;
  isBlocked: boolean;
}

/** A tap inserts the next block; a hold inserts all. */
export function SendButton({ isIconOnly, isBlocked }: SendButtonProps) {
  const { session, services } = useKeyboardRuntime();
  const palette = usePalette();
  const strings = useStrings(bufferStrings);
  const runAction = useBufferAction();
  const seconds = useCountdownSeconds();
  const hasBlocks = useBufferState(state => state.draft.blocks.length > 0);
  const isComposing = useStore(session.mode, state => state.isComposing);
  const isDisabled = isBlocked || !(hasBlocks || isComposing);
  const insertNext = () => runAction(buffer => buffer.insertNextBlock());
  const insertAll = () => runAction(buffer => buffer.insertAllBlocks());
  const { viewRef, isPressed, responderProps } = useHoldGesture({
    isDisabled,
    onTap: insertNext,
    onHold: insertAll,
  });

  return (
    <View
      ref={viewRef}
      testID="buffer-send"
      accessible
      role="button"
      aria-label={strings.send}
      aria-disabled={isDisabled}
      aria-valuetext={seconds === null ? undefined : strings.countdown(seconds)}
      accessibilityHint={strings.sendHint}
      style={[
        styles.target,
        isPressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
      {...responderProps}
      {...(!isDisabled &&
        getAccessibilityProps(services.platform, insertNext, [
          { label: strings.insertAll, run: insertAll },
        ]))}
    >
      <View style={[styles.face, { backgroundColor: palette.accentFill }]}>
        {isPressed && (
          <ProgressFill
            durationMs={HOLD_DURATION_MS}
            color={palette.onAccentFill}
          />
        )}
        <View
          style={[
            styles.symbol,
            seconds !== null && { backgroundColor: palette.onAccentFill },
          ]}
        >
          {seconds === null ? (
            <KeyboardIcon
              name="paper-plane"
              size={16}
              color={palette.onAccentFill}
            />
          ) : (
            <KeyboardText
              testID="buffer-countdown"
              size={12}
              weight="800"
              color={palette.accentFill}
            >
              {seconds}
            </KeyboardText>
          )}
        </View>
        {!isIconOnly && (
          <KeyboardText size={14} weight="600" color={palette.onAccentFill}>
            {strings.send}
          </KeyboardText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  target: { height: MIN_TARGET_SIZE, paddingVertical: 4, paddingRight: 6 },
  face: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 9,
    borderRadius: CONTROL_RADIUS,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  symbol: {
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
  },
  pressed: { opacity: 0.85 },
  disabled: { opacity: DISABLED_OPACITY },
});

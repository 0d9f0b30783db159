import { memo } from 'react';
import { useStore } from '../../hooks/useStore';
import { useStrings } from '../../hooks/useStrings';
import { keyStrings } from '../../localization/keyStrings';
import { KeyboardButton } from '../components/KeyboardButton';
import { useKeyboardRuntime } from '../KeyboardRuntime';
import { useSurface } from '../Surface';
import { runShortcut } from './shortcuts';

export const BufferToggle = memo(function BufferToggleView() {
  const runtime = useKeyboardRuntime();
  const { view } = useSurface();
  const strings = useStrings(keyStrings);
  const isOpen = useStore(runtime.session.buffer.state, state => state.isOpen);
  return (
    <KeyboardButton
      testID="buffer-toggle"
      label={isOpen ? strings.closeBuffer : strings.openBuffer}
      icon="layers-outline"
      isIconOnly
      variant={isOpen ? 'primary' : 'plain'}
      onPress={() => runShortcut('buffer', runtime, view)}
    />
  );
});

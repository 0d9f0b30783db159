import { useStrings } from '../../hooks/useStrings';
import { bufferStrings } from '../../localization/bufferStrings';
import { toolStrings } from '../../localization/toolStrings';
import { KeyboardButton } from '../components/KeyboardButton';
import { PanelMessage } from '../components/PanelMessage';
import { useKeyboardRuntime } from '../KeyboardRuntime';

export function EmptyBufferMessage() {
  const { session } = useKeyboardRuntime();
  const strings = useStrings(toolStrings);
  return (
    <PanelMessage
      icon="layers-outline"
      title={strings.noText}
      detail={strings.noTextHint}
    >
      <KeyboardButton
        testID="tool-import"
        label={useStrings(bufferStrings).tools.importField}
        icon="enter-outline"
        variant="tinted"
        onPress={() => session.importField()}
      />
    </PanelMessage>
  );
}

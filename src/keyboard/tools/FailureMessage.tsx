import type { ToolError, ToolFailure } from '../../buffer/tools/toolState';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useStore } from '../../hooks/useStore';
import { useStrings } from '../../hooks/useStrings';
import { commonStrings } from '../../localization/commonStrings';
import { toolErrorStrings } from '../../localization/toolErrorStrings';
import { toolStrings } from '../../localization/toolStrings';
import { KeyboardButton } from '../components/KeyboardButton';
import type { IconName } from '../components/KeyboardIcon';
import { PanelMessage } from '../components/PanelMessage';
import { useKeyboardRuntime } from '../KeyboardRuntime';

/** States that the user's set-up explains. They are drawn as guidance and offer no retry. */
const SETUP_ICONS: Partial<Record<ToolError, IconName>> = {
  noFullAccess: 'lock-closed-outline',
  noProvider: 'sparkles-outline',
  notDownloaded: 'cloud-download-outline',
  unsupported: 'language-outline',
  deviceUnsupported: 'phone-portrait-outline',
};

const PROVIDER_SETTING_ERRORS: readonly ToolError[] = [
  'keyRefused',
  'unknownModel',
  'endpointNotFound',
  'redirected',
  'invalidReply',
];

interface FailureMessageProps extends ToolFailure {
  onRetry?(): void;
}

export function FailureMessage({
  error,
  detail,
  onRetry,
}: FailureMessageProps) {
  const { host } = useKeyboardRuntime().services;
  const strings = useStrings(toolStrings);
  const common = useStrings(commonStrings);
  const { title, hint } = useStrings(toolErrorStrings)[error];
  const hasFullAccess = useStore(host, state => state.hasFullAccess);
  const setupIcon = SETUP_ICONS[error];
  useAnnouncement(title);

  function getHint(): string {
    if (error === 'translationFailed' && !hasFullAccess) {
      return strings.translationNeedsFullAccess;
    }
    return PROVIDER_SETTING_ERRORS.includes(error)
      ? strings.addSettingsHint(hint)
      : hint;
  }

  return (
    <PanelMessage
      icon={setupIcon ?? 'alert-circle-outline'}
      title={title}
      detail={detail ?? getHint()}
      isError={setupIcon === undefined}
    >
      {onRetry && setupIcon === undefined && (
        <KeyboardButton
          testID="tool-retry"
          label={common.retry}
          icon="refresh"
          variant="tinted"
          onPress={onRetry}
        />
      )}
    </PanelMessage>
  );
}

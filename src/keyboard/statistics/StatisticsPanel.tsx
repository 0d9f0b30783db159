import { useState } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useStore } from '../../hooks/useStore';
import { useStrings } from '../../hooks/useStrings';
import { commonStrings } from '../../localization/commonStrings';
import { statisticsStrings } from '../../localization/statisticsStrings';
import { summarizeStatistics } from '../../statistics/summarizeStatistics';
import { formatLocalDate } from '../../storage/formatLocalDate';
import { KeyboardButton } from '../components/KeyboardButton';
import { PanelFrame } from '../components/PanelFrame';
import { PanelMessage } from '../components/PanelMessage';
import { useKeyboardRuntime } from '../KeyboardRuntime';
import { StatisticsOverview } from './StatisticsOverview';
import { useCardExport } from './useCardExport';
import { WEEK_DAY_COUNT } from './WeekBars';

export function StatisticsPanel({ onClose }: { onClose(): void }) {
  const { storage, services } = useKeyboardRuntime();
  const strings = useStrings(statisticsStrings);
  const common = useStrings(commonStrings);
  const hasFullAccess = useStore(services.host, state => state.hasFullAccess);
  const { cardRef, status, resetStatus, saveCard } = useCardExport(
    services.imageExporter,
  );
  const [isExplainingAccess, setIsExplainingAccess] = useState(false);
  const [summary] = useState(() =>
    summarizeStatistics(
      storage.statistics.listDailyStats(),
      formatLocalDate(services.scheduler.getTime()),
      WEEK_DAY_COUNT,
    ),
  );
  const frameProps = {
    testID: 'statistics-panel',
    title: strings.today,
    onClose,
  };

  const explanations = {
    needsFullAccess: {
      icon: 'key-outline',
      title: strings.needsFullAccessTitle,
      detail: strings.needsFullAccessHint,
    },
    permissionDenied: {
      icon: 'images-outline',
      title: strings.permissionDeniedTitle,
      detail: strings.permissionDeniedHint,
    },
    failed: {
      icon: 'alert-circle-outline',
      title: strings.exportFailedTitle,
      detail: strings.exportFailedMessage,
      isError: true,
    },
  } as const;
  const state = isExplainingAccess ? 'needsFullAccess' : status;
  const explanation =
    state === 'needsFullAccess' ||
    state === 'permissionDenied' ||
    state === 'failed'
      ? explanations[state]
      : undefined;
  const isSaved = status === 'saved';
  useAnnouncement(isSaved ? strings.saved : explanation?.title);

  if (summary.totalCount === 0) {
    return (
      <PanelFrame {...frameProps}>
        <PanelMessage
          icon="stats-chart-outline"
          title={strings.emptyTitle}
          detail={strings.privacyNote}
        />
      </PanelFrame>
    );
  }

  if (explanation) {
    const dismissExplanation = () => {
      setIsExplainingAccess(false);
      resetStatus();
    };
    return (
      <PanelFrame {...frameProps}>
        <PanelMessage {...explanation}>
          <KeyboardButton
            label={common.done}
            variant="tinted"
            onPress={dismissExplanation}
          />
        </PanelMessage>
      </PanelFrame>
    );
  }

  const saveButton = (
    <KeyboardButton
      label={isSaved ? strings.saved : strings.saveCard}
      icon={isSaved ? 'checkmark' : 'download-outline'}
      variant="tinted"
      isDimmed={!hasFullAccess}
      disabled={status === 'saving'}
      onPress={hasFullAccess ? saveCard : () => setIsExplainingAccess(true)}
    />
  );
  return (
    <PanelFrame {...frameProps} headerContent={saveButton}>
      <StatisticsOverview summary={summary} cardRef={cardRef} />
    </PanelFrame>
  );
}

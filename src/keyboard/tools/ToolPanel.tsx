import type { ReactNode } from 'react';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useStrings } from '../../hooks/useStrings';
import { bufferStrings } from '../../localization/bufferStrings';
import { getPresetName } from '../../localization/presetStrings';
import { PanelFrame } from '../components/PanelFrame';
import { useKeyboardRuntime } from '../KeyboardRuntime';
import { useToolsState } from '../useToolsState';
import { ClipboardPanel } from './ClipboardPanel';
import { ConsentPanel } from './ConsentPanel';
import { FailureMessage } from './FailureMessage';
import { JobStarter } from './JobStarter';
import { PresetList } from './PresetList';
import { ProgressPanel } from './ProgressPanel';
import { TranslateFrame } from './TranslateFrame';

/** Fills the keys' area while a tool is open. */
export function ToolPanel() {
  const { tools } = useKeyboardRuntime();
  const names = useStrings(bufferStrings).tools;
  const { language } = useEnvironment();
  const panel = useToolsState(state => state.panel);
  if (tools === null || !panel) {
    return null;
  }

  const renderFrame = (title: string, content: ReactNode) => (
    <PanelFrame
      testID="tool-panel"
      title={title}
      onClose={() => tools.closePanel()}
    >
      {content}
    </PanelFrame>
  );

  switch (panel.kind) {
    case 'clipboard':
      return <ClipboardPanel />;
    case 'consent':
      return <ConsentPanel preset={panel.preset} host={panel.host} />;
    case 'progress':
      return <ProgressPanel job={panel.job} />;
    case 'presets':
      return renderFrame(names.ai, <PresetList />);
    case 'preset': {
      const name = getPresetName(panel.preset, language);
      return renderFrame(
        name,
        <JobStarter job={{ kind: 'ai', preset: panel.preset }} label={name} />,
      );
    }
    case 'translate':
      return (
        <TranslateFrame>
          {panel.pairState === 'ready' || panel.pairState === 'checking' ? (
            <JobStarter job={{ kind: 'translate' }} label={names.translate} />
          ) : (
            <FailureMessage
              error={panel.pairState}
              onRetry={() => tools.openTranslate()}
            />
          )}
        </TranslateFrame>
      );
    case 'failure': {
      const { job, error, detail } = panel;
      const message = (
        <FailureMessage
          error={error}
          detail={detail}
          onRetry={job ? () => tools.runJob(job) : undefined}
        />
      );
      return job?.kind === 'translate' ? (
        <TranslateFrame>{message}</TranslateFrame>
      ) : (
        renderFrame(
          job ? getPresetName(job.preset, language) : names.ai,
          message,
        )
      );
    }
  }
}

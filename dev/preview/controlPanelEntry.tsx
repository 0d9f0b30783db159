import { useEffect, useRef, useState } from 'react';
import { createRoot } from 'react-dom/client';
import { ControlPanel, SCREEN_SIZES, type PanelState } from './ControlPanel';
import { DEFAULT_CONTROLS, type SystemEvent } from './controls';

const STORAGE_KEY = 'tuiqiao-controls';

function loadPanelState(): PanelState {
  return {
    ...DEFAULT_CONTROLS,
    screenSize: '390 × 844',
    orientation: 'portrait',
    ...JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}'),
  };
}

function getPhoneUrl(state: PanelState): string {
  return `/phone.html?${new URLSearchParams({ controls: JSON.stringify(state) })}`;
}

/** The phone is an iframe, so that its window has the phone's size. */
function PreviewPage() {
  const [state, setState] = useState(loadPanelState);
  const [phoneUrl, setPhoneUrl] = useState(() => getPhoneUrl(state));
  const [lastEvent, setLastEvent] = useState<SystemEvent>();
  const frameRef = useRef<HTMLIFrameElement>(null);
  const getPreview = () => frameRef.current?.contentWindow?.preview;

  useEffect(() => {
    function connectPhone({ data }: MessageEvent): void {
      const preview = getPreview();
      if (data === 'previewReady' && preview) {
        preview.controls.setState(loadPanelState());
        preview.systemLog.subscribe(() =>
          setLastEvent(preview.systemLog.getState().events.at(-1)),
        );
        frameRef.current?.focus();
      }
    }
    window.addEventListener('message', connectPhone);
    return () => window.removeEventListener('message', connectPhone);
  }, []);

  function changeState(patch: Partial<PanelState>): void {
    const nextState = { ...state, ...patch };
    setState(nextState);
    localStorage.setItem(STORAGE_KEY, JSON.stringify(nextState));
    if (patch.platform) {
      // The platform is fixed when the services are created.
      setPhoneUrl(getPhoneUrl(nextState));
    } else {
      getPreview()?.controls.setState(patch);
    }
  }

  async function clearData(): Promise<void> {
    await getPreview()?.clearData();
    location.reload();
  }

  const [shortSide, longSide] = SCREEN_SIZES[state.screenSize];
  const [width, height] =
    state.orientation === 'portrait'
      ? [shortSide, longSide]
      : [longSide, shortSide];
  return (
    <>
      <div
        className="frame"
        data-app={state.app}
        data-color-scheme={state.colorScheme}
      >
        {state.orientation === 'portrait' && (
          <div className="status-bar">9:41</div>
        )}
        <iframe
          ref={frameRef}
          title="Phone"
          src={phoneUrl}
          width={width}
          height={height}
        />
      </div>
      <ControlPanel
        state={state}
        lastEvent={lastEvent}
        onChange={changeState}
        onClearData={clearData}
      />
    </>
  );
}

createRoot(document.getElementById('root') as HTMLElement).render(
  <PreviewPage />,
);

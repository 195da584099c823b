import '@/dev/frame/phoneFrame.css';

import { useAppFonts } from '@/components/ui/useAppFonts';
import Ionicons from '@expo/vector-icons/Ionicons';
import { type ReactElement, useState, useSyncExternalStore } from 'react';
import { useWindowDimensions } from 'react-native';

import type { DevControls } from '@/dev/devControls';
import { ControlPanel } from '@/dev/frame/ControlPanel';

/** The screen's 844 points, the bezel and a margin. */
const PHONE_OUTER_HEIGHT = 900;

function StatusIcons({ controls }: { controls: DevControls }): ReactElement {
  const { network } = useSyncExternalStore(controls.subscribe, controls.getState);
  return (
    <span>
      <Ionicons name={network === 'offline' ? 'airplane' : 'cellular'} size={16} color="white" />
      {network === 'wifi' && <Ionicons name="wifi" size={17} color="white" />}
      <Ionicons name="battery-full" size={24} color="white" />
    </span>
  );
}

/** Runs the app in an iframe, so that its window dimensions, sheets and dialogs are a phone's. */
export function PhoneFramePage(): ReactElement {
  useAppFonts();
  const [controls, setControls] = useState<DevControls>();
  const { height } = useWindowDimensions();

  function connectControls({ contentWindow }: HTMLIFrameElement): void {
    if (!contentWindow) return;
    window.devControls = contentWindow.devControls;
    setControls(contentWindow.devControls);
  }

  return (
    <main className="frame-page">
      <div className="phone" style={{ scale: String(Math.min(1, height / PHONE_OUTER_HEIGHT)) }}>
        <iframe
          title="Liftreel"
          src={location.href}
          allow="autoplay"
          onLoad={(event) => connectControls(event.currentTarget)}
        />
        <div className="phone-status-bar" aria-hidden>
          <span>9:41</span>
          {controls && <StatusIcons controls={controls} />}
        </div>
      </div>
      {controls && <ControlPanel controls={controls} />}
    </main>
  );
}

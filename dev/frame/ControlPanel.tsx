import { type ReactElement, useSyncExternalStore } from 'react';

import type { DevControls } from '@/dev/devControls';
import type { PhoneState } from '@/dev/fakes/phoneState';
import { DeleteAssetControl } from '@/dev/frame/DeleteAssetControl';
import { NotificationList } from '@/dev/frame/NotificationList';
import { OptionGroup } from '@/dev/frame/OptionGroup';
import { TEST_LOGIN_PASSWORD, TEST_LOGINS } from '@/dev/testLogins';

const NETWORK_OPTIONS = { 'Wi-Fi': 'wifi', Mobile: 'mobile', Offline: 'offline' } as const;
const PERMISSION_OPTIONS = { Ask: 'undetermined', Granted: 'granted', Denied: 'denied' } as const;
const PHOTO_ACCESS_OPTIONS = {
  Ask: 'undetermined',
  Full: 'full',
  Limited: 'limited',
  Denied: 'denied',
} as const;

export function ControlPanel({ controls }: { controls: DevControls }): ReactElement {
  const state = useSyncExternalStore(controls.subscribe, controls.getState);

  function renderOptions<Key extends keyof PhoneState>(
    label: string,
    key: Key,
    options: Record<string, PhoneState[Key]>,
  ): ReactElement {
    const onChange = (value: PhoneState[Key]): void => controls.setState({ [key]: value });
    return <OptionGroup label={label} options={options} value={state[key]} onChange={onChange} />;
  }

  return (
    <aside className="control-panel" aria-label="Phone controls">
      <section>
        <h2>Test logins</h2>
        {TEST_LOGINS.map(({ email, description }) => (
          <p key={email} className="login-row">
            <code>{email}</code> {description}
          </p>
        ))}
        <p className="login-row">
          <code>{TEST_LOGIN_PASSWORD}</code> Password for both
        </p>
      </section>
      <section>
        <h2>Conditions</h2>
        {renderOptions('Network', 'network', NETWORK_OPTIONS)}
        {renderOptions('Cloud storage', 'isStorageReachable', {
          Reachable: true,
          Unreachable: false,
        })}
        {renderOptions('Phone storage', 'isDiskFull', { Free: false, Full: true })}
      </section>
      <section>
        <h2>Permissions</h2>
        {renderOptions('Photos', 'photoAccess', PHOTO_ACCESS_OPTIONS)}
        {renderOptions('Location', 'locationPermission', PERMISSION_OPTIONS)}
        {renderOptions('Notifications', 'notificationPermission', PERMISSION_OPTIONS)}
        {state.systemSettingsOpenCount > 0 && (
          <p role="status">The app opened Settings. Change the permission here.</p>
        )}
      </section>
      <section>
        <h2>Actions</h2>
        <div className="action-row">
          <button onClick={controls.emitBump}>Bump</button>
          <button onClick={() => void controls.runBackgroundTask()}>Run background task</button>
        </div>
        <DeleteAssetControl assets={state.assets} onDelete={controls.deleteAsset} />
      </section>
      <section>
        <h2>Notifications</h2>
        <NotificationList state={state} onTap={controls.tapNotification} />
      </section>
    </aside>
  );
}

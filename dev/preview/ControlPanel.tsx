import { useEffect, useReducer, useState } from 'react';
import { createRoot } from 'react-dom/client';

import type { DeviceState, Simulator } from './simulator';
import { TrailWalkControl } from './TrailWalkControl';

const PERMISSION_STATUSES = ['undetermined', 'granted', 'denied'];

const SELECTS: { name: keyof DeviceState; label: string; options: string[] }[] = [
  { name: 'connection', label: 'Connection', options: ['wifi', 'cellular', 'offline'] },
  { name: 'location', label: 'Location permission', options: PERMISSION_STATUSES },
  { name: 'camera', label: 'Camera permission', options: PERMISSION_STATUSES },
  { name: 'notifications', label: 'Notification permission', options: PERMISSION_STATUSES },
];

const phoneFrame = document.getElementById('phone') as HTMLIFrameElement;

function ControlPanel() {
  const [, refresh] = useReducer((count: number) => count + 1, 0);
  const [qrText, setQrText] = useState('https://example.org');
  useEffect(() => {
    const timer = setInterval(refresh, 500);
    return () => clearInterval(timer);
  }, []);

  const simulator: Simulator | undefined = phoneFrame.contentWindow?.simulator;
  if (!simulator) {
    return null;
  }

  return (
    <>
      <h1>Simulated phone</h1>
      {SELECTS.map(({ name, label, options }) => (
        <label key={name}>
          {label}
          <select
            value={String(simulator.getState()[name])}
            onChange={event => {
              simulator.setState({ [name]: event.target.value });
              simulator.resumeApp();
              refresh();
            }}
          >
            {options.map(option => (
              <option key={option}>{option}</option>
            ))}
          </select>
        </label>
      ))}
      <TrailWalkControl simulator={simulator} />
      <form action={() => simulator.qrCodes.emit(qrText)}>
        <label>
          QR code text
          <input value={qrText} onChange={event => setQrText(event.target.value)} />
        </label>
        <button>Hold it up to the scanner</button>
      </form>
      <h2>Notifications</h2>
      {simulator.notifications.shown.map((notification, index) => (
        <button key={index} onClick={() => simulator.notifications.pressNotification(notification)}>
          <strong>{notification.title}</strong> {notification.body}
        </button>
      ))}
    </>
  );
}

createRoot(document.getElementById('controls')!).render(<ControlPanel />);

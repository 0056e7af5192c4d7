import { useEffect, useEffectEvent, type FC } from 'react';
import { updateSimulator, type PermissionKey } from './simulatorState';

const AUTO_GRANT_DELAY_SEC = 5;

const RESOURCE_NAMES: Record<PermissionKey, string> = {
  cameraPermission: 'the camera',
  locationPermission: 'your location',
  microphonePermission: 'the microphone',
};

interface PermissionPromptProps {
  /** Requested and still undetermined, oldest first. */
  pendingKeys: PermissionKey[];
}

/** The system's prompt. Left unanswered, it grants every pending permission, so that a script need not handle it. */
export const PermissionPrompt: FC<PermissionPromptProps> = ({ pendingKeys }) => {
  const [currentKey] = pendingKeys;

  const grantAll = useEffectEvent(() => pendingKeys.forEach((key) => updateSimulator({ [key]: 'granted' })));
  useEffect(() => {
    if (!currentKey) return;
    const timer = setTimeout(grantAll, AUTO_GRANT_DELAY_SEC * 1000);
    return () => clearTimeout(timer);
  }, [currentKey]);

  if (!currentKey) return null;
  return (
    <div className="permission-backdrop">
      <div role="alertdialog" aria-label="System prompt" className="permission-prompt">
        <h2>Allow Jalon to use {RESOURCE_NAMES[currentKey]}?</h2>
        <button onClick={() => updateSimulator({ [currentKey]: 'granted' })}>Allow</button>
        <button onClick={() => updateSimulator({ [currentKey]: 'denied' })}>Deny</button>
        <small>Simulated. Granted after {AUTO_GRANT_DELAY_SEC} s without an answer.</small>
      </div>
    </div>
  );
};

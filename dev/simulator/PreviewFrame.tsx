import type { FC, PropsWithChildren } from 'react';
import { PermissionPrompt } from './PermissionPrompt';
import './preview.css';
import { SimulatorPanel } from './SimulatorPanel';
import { updateSimulator, useSimulatorState } from './simulatorState';

export const PreviewFrame: FC<PropsWithChildren> = ({ children }) => {
  const state = useSimulatorState();
  const { isPanelOpen, sharedContent, requestedPermissions } = state;
  return (
    <div className={isPanelOpen ? 'preview panel-open' : 'preview'}>
      <button
        className="panel-toggle"
        aria-expanded={isPanelOpen}
        onClick={() => updateSimulator({ isPanelOpen: !isPanelOpen })}
      >
        Simulator
      </button>
      <main className="phone">
        {children}
        <PermissionPrompt pendingKeys={requestedPermissions.filter((key) => state[key] === 'undetermined')} />
      </main>
      <SimulatorPanel />
      {sharedContent && (
        <output className="shared-content" aria-label="Shared content">
          {sharedContent}
        </output>
      )}
    </div>
  );
};

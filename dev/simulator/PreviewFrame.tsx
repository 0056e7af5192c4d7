import type { FC, PropsWithChildren } from 'react';
import './preview.css';
import { SimulatorPanel } from './SimulatorPanel';
import { updateSimulator, useSimulatorState } from './simulatorState';

export const PreviewFrame: FC<PropsWithChildren> = ({ children }) => {
  const { isPanelOpen, sharedContent } = useSimulatorState();
  return (
    <div className={isPanelOpen ? 'preview panel-open' : 'preview'}>
      <button
        className="panel-toggle"
        aria-expanded={isPanelOpen}
        onClick={() => updateSimulator({ isPanelOpen: !isPanelOpen })}
      >
        Simulator
      </button>
      <main className="phone">{children}</main>
      <SimulatorPanel />
      {sharedContent && (
        <output className="shared-content" aria-label="Shared content">
          {sharedContent}
        </output>
      )}
    </div>
  );
};

import { Fragment, type FC, type ReactNode } from 'react';
import { incomingFileEmitter, toPickedFile } from '../adapters/previewFileExchange';
import { simulateSettingsVisit } from './simulateSettingsVisit';
import { getSimulatorState, updateSimulator, type SimulatorState } from './simulatorState';

type FieldLabels = Partial<Record<keyof SimulatorState | 'incomingFile', string>>;

const NUMBER_FIELDS: FieldLabels = {
  lat: 'Latitude',
  lon: 'Longitude',
  altitude: 'Altitude',
  accuracyM: 'Accuracy',
  azimuthDeg: 'Azimuth',
  freeMegabytes: 'Free space (MB)',
};
const TEXT_FIELDS: FieldLabels = { scannedCode: 'Scanned code', dictatedText: 'Dictated text' };
const PERMISSION_FIELDS: FieldLabels = {
  cameraPermission: 'Camera permission',
  locationPermission: 'Location permission',
  microphonePermission: 'Microphone permission',
};
const SWITCH_FIELDS: FieldLabels = {
  isLocationEnabled: 'Location services',
  isLocationPrecise: 'Precise location',
  hasCompass: 'Compass sensor',
  hasOnDeviceDictation: 'On-device dictation',
};

const renderFields = (labels: FieldLabels, renderInput: (key: string, value: unknown) => ReactNode): ReactNode =>
  Object.entries(labels).map(([key, label]) => (
    <Fragment key={key}>
      <label htmlFor={key}>{label}</label>
      {renderInput(key, getSimulatorState()[key as keyof SimulatorState])}
    </Fragment>
  ));

const changePermission = (key: string, status: string): void => {
  updateSimulator({ [key]: status });
  void simulateSettingsVisit();
};

const openIncomingFile = (input: HTMLInputElement): void => {
  if (input.files?.[0]) incomingFileEmitter.emit(toPickedFile(input.files[0]));
  input.value = '';
};

export const SimulatorPanel: FC = () => (
  <aside className="panel">
    <h2>Simulator</h2>
    {renderFields(NUMBER_FIELDS, (key, value) => (
      <input
        id={key}
        type="number"
        step="any"
        defaultValue={Number.isNaN(value) ? '' : Number(value)}
        onChange={({ target }) => updateSimulator({ [key]: target.valueAsNumber })}
      />
    ))}
    {renderFields({ cameraImage: 'Camera image' }, (key) => (
      <input
        id={key}
        type="file"
        accept="image/jpeg"
        onChange={({ target }) => updateSimulator({ cameraImage: target.files?.[0] ?? null })}
      />
    ))}
    {renderFields({ incomingFile: 'Open with Jalon' }, (key) => (
      <input id={key} type="file" onChange={({ target }) => openIncomingFile(target)} />
    ))}
    {renderFields(TEXT_FIELDS, (key, value) => (
      <input
        id={key}
        defaultValue={String(value)}
        onChange={({ target }) => updateSimulator({ [key]: target.value })}
      />
    ))}
    {renderFields(PERMISSION_FIELDS, (key, value) => (
      <select id={key} value={String(value)} onChange={({ target }) => changePermission(key, target.value)}>
        <option disabled>undetermined</option>
        <option>granted</option>
        <option>denied</option>
      </select>
    ))}
    {renderFields({ shareOutcome: 'Share sheet' }, (key, value) => (
      <select id={key} defaultValue={String(value)} onChange={({ target }) => updateSimulator({ [key]: target.value })}>
        <option>shared</option>
        <option>dismissed</option>
        <option>unknown</option>
      </select>
    ))}
    {renderFields(SWITCH_FIELDS, (key, value) => (
      <input
        id={key}
        type="checkbox"
        defaultChecked={Boolean(value)}
        onChange={({ target }) => updateSimulator({ [key]: target.checked })}
      />
    ))}
    <p>An empty latitude, longitude or accuracy simulates a lost signal.</p>
  </aside>
);

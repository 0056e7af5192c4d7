import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Pressable, Switch, Text, TextInput } from 'react-native';
import { createTestPhone, launchApp, layOutMap } from '@test/support/app';
import { listInaccessibleControls } from '@test/support/controls';
import { createPickedFile } from '@test/support/files';
import { createSavedPhoto, insertMission, insertTemplate } from '@test/support/records';
import { startNewSurvey } from '@/services/capture/captureCommands';
import { trashPhotos } from '@/services/photos/trash';

const NAVIGATOR_ROUTE_NAMES = ['Tabs', 'Missions'];

const TEMPLATE_STEPS = ['Choose a template', 'Pole survey'];
const EDITOR_STEPS = ['Last photo', 'Edit note'];
const MAP_STEPS = ['Map', layOutMap];
const MISSION_STEPS = ['Missions', 'Clermont nord'];
const IMPORT_STEPS = ['Missions', 'New mission', 'Choose a file'];

/** Route name, state, the labels to press or functions to run, and a label that appears once the state has loaded. */
const CASES = [
  ['Capture', 'problem dialog', ['Shoot here', 'Report a problem'], 'Comment'],
  ['Capture', 'photo steps', [...TEMPLATE_STEPS, 'Take photo'], 'Open the form'],
  ['Compass', 'dial', ['Compass'], 'Back'],
  ['TemplatePicker', 'list', ['Choose a template'], 'Pole survey'],
  ['PointPicker', 'new point dialog', ['Shoot here', 'Choose a point', 'Add a point here'], 'Point name'],
  ['SurveyForm', 'survey', [...TEMPLATE_STEPS, 'Take photo', 'Skip'], 'Note'],
  [
    'SurveyForm',
    'photo label',
    [...TEMPLATE_STEPS, 'Add a photo', 'Take photo', 'Open the form', 'Name this photo'],
    'Defect',
  ],
  ['SurveyForm', 'voice note and scanner', [...EDITOR_STEPS, 'Scan'], 'Torch'],
  ['PhotoDetail', 'enlarged photo', ['Last photo', 'Enlarge photo'], 'Zoom in'],
  ['Annotation', 'pen toolbar', ['Last photo', 'Annotate'], 'Yellow'],
  ['Library', 'filters', ['Library', 'Filters', 'Today'], 'Any mission'],
  ['Library', 'selection', ['Library', 'Select photos'], 'Today'],
  ['Library', 'toast', ['Library', 'Select photos', 'Today', 'Move to trash'], 'Undo'],
  ['Trash', 'confirmation', ['Library', 'Trash', 'Empty trash'], 'Delete'],
  ['Map', 'cluster card', [...MAP_STEPS, /^P-001 · 1 photo/], /^Open photo/],
  ['Guidance', 'arrival', [...MAP_STEPS, /^P-001 · 1 photo/, 'Guide me'], 'Drive there'],
  ['MissionLayers', 'empty list', [...MAP_STEPS, 'Layers', 'Manage lines and areas'], 'Add from a file'],
  ['MapFiles', 'empty list', ['Settings', 'Offline maps'], 'Import a map file'],
  ['Map', 'layers', [...MAP_STEPS, 'Layers'], 'Satellite'],
  ['MissionList', 'list', ['Missions'], 'Clermont nord'],
  ['MissionDetail', 'menu', [...MISSION_STEPS, 'More actions'], 'Repeat mission'],
  ['ArchivedMissions', 'list', ['Missions', 'Archived missions'], 'Last year'],
  [
    'MissionSettings',
    'name dialog',
    [...MISSION_STEPS, 'More actions', 'Mission settings', 'Rename mission'],
    'Mission name',
  ],
  [
    'ListedValues',
    'list',
    [...MISSION_STEPS, 'More actions', 'Mission settings', 'Template', 'Pole survey', 'Values from the list'],
    'Column for Height',
  ],
  ['MissionDetail', 'search', [...MISSION_STEPS, 'Search points'], 'Close search'],
  ['PointDetail', 'visit dialog', [...MISSION_STEPS, 'P-001', 'More actions', 'Record visit'], 'Comment'],
  ['HistoryEntry', 'survey', [...MISSION_STEPS, 'All, 2', 'P-002', /^Pole survey · /], 'Delete survey'],
  ['NewMission', 'column list', [...IMPORT_STEPS, 'Name column'], 'nom'],
  ['NewMission', 'result', [...IMPORT_STEPS, 'Confirm', 'Import'], 'Open mission'],
  ['Settings', 'list', ['Settings'], 'Backup'],
  ['Templates', 'menu', ['Settings', 'Templates', 'Actions for Pole survey'], 'Duplicate'],
  ['TemplateEditor', 'choice field', ['Settings', 'Templates', 'Pole survey', 'Material'], 'Add a choice'],
  [
    'DeliverySettings',
    'file names',
    ['Settings', 'Export', 'Date range', 'Delivery settings', 'File names'],
    'Pattern',
  ],
  ['Export', 'report', [...MISSION_STEPS, 'Export mission'], 'PDF report'],
  ['Backup', 'status', ['Settings', 'Backup'], 'Restore a backup'],
  ['Storage', 'list', ['Settings', 'Storage'], /^Free up space/],
  ['MissionUpdate', 'preview', [...MISSION_STEPS, 'More actions', 'Update from file'], 'Back'],
];

/** The photos have no position, so that they are not on the map. */
const surveyTwice = async (phone, selection) => {
  await createSavedPhoto(phone, { ...selection, fix: null });
  startNewSurvey(phone, selection);
  await createSavedPhoto(phone, { ...selection, fix: null });
};

const launchWithData = async () => {
  const phone = await createTestPhone();
  const { points } = insertMission(phone, { points: [{ importedAttributes: { Hauteur: '8' } }, { visited: true }] });
  const template = insertTemplate(phone, {
    fields: [
      { label: 'Box ID' },
      { label: 'Height', type: 'number' },
      { label: 'Material', type: 'choice', choices: ['Wood', 'Metal'] },
      { label: 'Guy wire', type: 'bool' },
    ],
    photoSteps: ['Overview', 'Head'],
  });
  await surveyTwice(phone, { pointId: points[1].id, templateId: template.id });
  trashPhotos(phone, [(await createSavedPhoto(phone)).id]);
  await createSavedPhoto(phone, { pointId: points[0].id, templateId: template.id, hasVoiceNote: true });
  insertMission(phone, { name: 'Last year', isArchived: true });
  phone.system.pickedFile = createPickedFile('east.csv', 'nom;X;Y\nA;706762,5;6519718,3\n');
  await launchApp(phone);
};

/** Does not query by role, so that a missing role fails the check and not the navigation. */
const pressLabel = async (label) => {
  const control = await waitFor(() => {
    const lastMatch = screen.getAllByLabelText(label).at(-1);
    expect(lastMatch).toBeEnabled();
    return lastMatch;
  });
  await act(async () => fireEvent.press(control));
};

const listMountedScreens = () =>
  screen.UNSAFE_root.findAll(({ props }) => props.route && props.navigation).map(({ props }) => props);

describe('every control has a role and a label', () => {
  beforeEach(launchWithData);

  it.each(CASES)('%s: %s', async (routeName, _state, steps, expectedLabel) => {
    for (const step of steps) await (typeof step === 'function' ? step() : pressLabel(step));
    await screen.findAllByLabelText(expectedLabel);

    expect(listMountedScreens().map(({ route }) => route.name)).toContain(routeName);
    expect(listInaccessibleControls()).toEqual([]);
  });

  it('has a case for every registered route', async () => {
    await pressLabel('Missions');

    const routeNames = listMountedScreens().flatMap(({ navigation }) => navigation.getState().routeNames);
    expect(new Set([...CASES.map(([routeName]) => routeName), ...NAVIGATOR_ROUTE_NAMES])).toEqual(new Set(routeNames));
  });
});

describe('listInaccessibleControls', () => {
  it.each([
    ['a Pressable without a role', Pressable, { 'aria-label': 'Save', onPress: jest.fn() }],
    ['a Pressable without a label', Pressable, { role: 'button', onPress: jest.fn() }],
    ['a pressable Text', Text, { onPress: jest.fn() }],
    ['a TextInput without a label', TextInput, { onChangeText: jest.fn() }],
    ['a Switch without a label', Switch, { onValueChange: jest.fn() }],
  ])('reports %s', (_description, Control, props) => {
    render(<Control testID="control" {...props} />);

    expect(listInaccessibleControls()).toEqual(['control']);
  });
});

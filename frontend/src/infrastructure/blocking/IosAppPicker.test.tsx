import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { IosAppPicker } from './IosAppPicker';

jest.mock('react-native-device-activity', () => ({
  DeviceActivitySelectionSheetView: 'DeviceActivitySelectionSheetView',
}));
jest.useFakeTimers();

const INITIAL_SELECTION = {
  selectionToken: btoa('initial'),
  appCount: 1,
  categoryCount: 0,
  webCount: 0,
};
const EDITED_SELECTION = {
  selectionToken: btoa('edited'),
  appCount: 3,
  categoryCount: 2,
  webCount: 1,
};

function renderPicker(initialSelection = INITIAL_SELECTION) {
  const onClose = jest.fn();
  render(
    <IosAppPicker
      purpose="block"
      initialSelection={initialSelection}
      onClose={onClose}
    />,
  );
  return onClose;
}

function changeSelection(selection) {
  fireEvent(screen.root, 'selectionChange', {
    nativeEvent: {
      familyActivitySelection: selection?.selectionToken ?? null,
      applicationCount: selection?.appCount ?? 0,
      categoryCount: selection?.categoryCount ?? 0,
      webDomainCount: selection?.webCount ?? 0,
    },
  });
}

function dismissSheet() {
  fireEvent(screen.root, 'dismissRequest');
}

function runTimers() {
  act(() => jest.runAllTimers());
}

test('closes with the edited selection', () => {
  const onClose = renderPicker();
  changeSelection(EDITED_SELECTION);
  dismissSheet();
  runTimers();

  expect(onClose.mock.calls).toEqual([[EDITED_SELECTION]]);
});

test('keeps a debounced change that arrives after the dismissal', () => {
  const onClose = renderPicker();
  dismissSheet();
  changeSelection(EDITED_SELECTION);
  runTimers();

  expect(onClose.mock.calls).toEqual([[EDITED_SELECTION]]);
});

test('closes with the initial selection after a cancel', () => {
  const onClose = renderPicker();
  dismissSheet();
  runTimers();

  expect(onClose.mock.calls).toEqual([[INITIAL_SELECTION]]);
});

test('closes with null when everything is deselected', () => {
  const onClose = renderPicker();
  changeSelection(null);
  dismissSheet();
  runTimers();

  expect(onClose.mock.calls).toEqual([[null]]);
});

test('withholds a token that would crash the native view', () => {
  renderPicker({ ...INITIAL_SELECTION, selectionToken: '{"a"}' });

  expect(screen.root.props.familyActivitySelection).toBeUndefined();
});

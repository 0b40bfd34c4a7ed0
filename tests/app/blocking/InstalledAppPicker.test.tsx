import { decodeBlockRules } from '@reading-focus/domain/blockRules';
import {
  act,
  fireEvent,
  render,
  screen,
  waitForElementToBeRemoved,
} from '@testing-library/react-native';
import { SAMPLE_APPS } from '../../../dev/app/fakes/FakeAppPicker';
import { InstalledAppPicker } from '../../../frontend/src/screens/blocking/picker/InstalledAppPicker';
import { createAndroidSelection } from './appBlockerModuleMock';

// Virtualized lists render further rows from a timer.
jest.useFakeTimers();

const INSTAGRAM_SELECTION = createAndroidSelection({
  packageNames: ['sample.instagram'],
});
const onClose = jest.fn();

async function renderPicker(props = {}) {
  render(
    <InstalledAppPicker
      purpose="block"
      initialSelection={null}
      onClose={onClose}
      loadInstalledApps={async () => SAMPLE_APPS}
      {...props}
    />,
  );
  await waitForElementToBeRemoved(() => screen.getByText('Finding your apps…'));
}

function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
}

function typeSite(text: string) {
  pressControl('tab', /Websites/);
  fireEvent.changeText(screen.getByLabelText('Website address'), text);
}

function confirmRules() {
  pressControl('button', 'Done');
  return decodeBlockRules(onClose.mock.lastCall[0].selectionToken);
}

beforeEach(() => onClose.mockClear());

describe('apps', () => {
  test('Done returns the checked apps', async () => {
    await renderPicker({ initialSelection: INSTAGRAM_SELECTION });
    pressControl('checkbox', 'Netflix');

    expect(confirmRules().packageNames).toEqual([
      'sample.instagram',
      'sample.netflix',
    ]);
  });

  test('an empty selection is null', async () => {
    await renderPicker({ initialSelection: INSTAGRAM_SELECTION });
    pressControl('checkbox', 'Instagram');
    pressControl('button', 'Done');

    expect(onClose).toHaveBeenCalledWith(null);
  });

  test('an uninstalled app leaves the selection', async () => {
    const packageNames = ['sample.instagram', 'sample.uninstalled'];
    await renderPicker({
      initialSelection: createAndroidSelection({ packageNames }),
    });

    expect(confirmRules().packageNames).toEqual(['sample.instagram']);
  });

  test('search ignores case, accents and spaces', async () => {
    await renderPicker();
    fireEvent.changeText(screen.getByLabelText('Search apps'), ' TÍK tok ');

    expect(screen.getByRole('checkbox')).toHaveAccessibleName('TikTok');
  });

  test('a search without matches shows the empty state', async () => {
    await renderPicker();
    fireEvent.changeText(screen.getByLabelText('Search apps'), 'zzz');

    expect(screen.getByText('No apps found')).toBeOnTheScreen();
  });

  test('a failed load can be retried', async () => {
    const loadInstalledApps = jest
      .fn()
      .mockRejectedValueOnce(new Error('load failed'))
      .mockResolvedValue(SAMPLE_APPS);
    await renderPicker({ loadInstalledApps });
    pressControl('button', 'Try again');

    expect(await screen.findByText('Instagram')).toBeOnTheScreen();
  });

  test('Done after a failed load keeps the selected apps', async () => {
    await renderPicker({
      initialSelection: INSTAGRAM_SELECTION,
      loadInstalledApps: () => Promise.reject(new Error('load failed')),
    });

    expect(confirmRules().packageNames).toEqual(['sample.instagram']);
  });
});

describe('categories', () => {
  test('a category names the apps that it selects', async () => {
    await renderPicker();
    pressControl('tab', 'Categories');

    expect(screen.getByRole('checkbox', { name: 'Video' })).toHaveTextContent(
      /Netflix, YouTube/,
    );
  });

  test('an app in a selected category is marked as locked', async () => {
    await renderPicker({
      initialSelection: createAndroidSelection({ appCategories: ['social'] }),
    });

    expect(
      screen.getByRole('checkbox', { name: 'Instagram' }),
    ).toHaveTextContent(/Locked with Social/);
  });

  test('categoryCount includes app and website categories', async () => {
    await renderPicker();
    pressControl('tab', 'Categories');
    pressControl('checkbox', 'Games');
    pressControl('tab', 'Websites');
    pressControl('checkbox', 'Shopping');
    pressControl('button', 'Done');

    expect(onClose.mock.lastCall[0]).toMatchObject({
      appCount: 0,
      categoryCount: 2,
      webCount: 0,
    });
  });
});

describe('typed sites', () => {
  test('two spellings of a site add its domain once', async () => {
    await renderPicker();
    for (const text of ['HTTPS://www.Reddit.com/r/books', 'reddit.com']) {
      typeSite(text);
      pressControl('button', 'Add');
    }

    expect(confirmRules().domains).toEqual(['reddit.com']);
  });

  test('a site can be removed', async () => {
    await renderPicker({
      initialSelection: createAndroidSelection({
        domains: ['reddit.com', 'x.com'],
      }),
    });
    pressControl('tab', /Websites/);
    pressControl('button', 'Remove reddit.com');

    expect(confirmRules().domains).toEqual(['x.com']);
  });

  test('Done includes a site that was typed but not added', async () => {
    await renderPicker();
    typeSite('reddit.com');

    expect(confirmRules().domains).toEqual(['reddit.com']);
  });

  test('Done returns to an invalid site instead of closing', async () => {
    await renderPicker();
    typeSite('reddit');
    pressControl('tab', 'Apps');
    pressControl('button', 'Done');

    expect(screen.getByRole('alert')).toHaveTextContent(/Include the ending/);
    expect(onClose).not.toHaveBeenCalled();
  });
});

describe('cancelling', () => {
  test('Cancel without changes returns initialSelection', async () => {
    await renderPicker({ initialSelection: INSTAGRAM_SELECTION });
    pressControl('button', 'Cancel');

    expect(onClose).toHaveBeenCalledWith(INSTAGRAM_SELECTION);
  });

  test('Cancel discards changes only after a confirmation', async () => {
    await renderPicker({ initialSelection: INSTAGRAM_SELECTION });
    pressControl('checkbox', 'Chess');
    pressControl('button', 'Cancel');
    expect(onClose).not.toHaveBeenCalled();

    await act(async () => pressControl('button', 'Discard'));
    expect(onClose).toHaveBeenCalledWith(INSTAGRAM_SELECTION);
  });
});

describe('allowed apps', () => {
  test('only apps are offered', async () => {
    await renderPicker({ purpose: 'allow' });

    expect(screen.queryAllByRole('tab')).toEqual([]);
  });

  test('reading, maps, banking and authenticator apps come first', async () => {
    await renderPicker({ purpose: 'allow' });

    const labels = screen
      .getAllByRole('checkbox')
      .map(row => row.props.accessibilityLabel);
    expect(labels.slice(0, 5)).toEqual([
      'Kindle',
      'Libby',
      'Maps',
      'Revolut',
      'Authenticator',
    ]);
  });
});

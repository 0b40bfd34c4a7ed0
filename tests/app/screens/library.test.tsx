import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  createTestServices,
  pressButtons,
  pressControl,
  renderApp,
  typeText,
} from '../support/renderApp';

jest.useFakeTimers();

const SEARCH_LABEL = 'Title, author or ISBN';

function buildCatalogBook(title: string) {
  return { title, authors: [], totalPages: 100, isbn: null, coverUrl: null };
}

async function openAddBook(searchBooks) {
  const { services } = createTestServices();
  services.backend.searchBooks = searchBooks;
  await renderApp(services);
  await pressControl('tab', 'Library');
  await pressButtons('Add book');
}

async function runRowAction(title: RegExp, actionName: string) {
  await pressControl('tab', 'Library');
  fireEvent(
    screen.getByRole('button', { name: title }),
    'accessibilityAction',
    { nativeEvent: { actionName } },
  );
  await advanceTime();
}

test('search waits for a 400 ms pause in typing', async () => {
  const searchBooks = jest.fn(async () => []);
  await openAddBook(searchBooks);

  fireEvent.changeText(screen.getByLabelText(SEARCH_LABEL), 'du');
  await advanceTime(399);
  fireEvent.changeText(screen.getByLabelText(SEARCH_LABEL), 'dune');
  await advanceTime(400);

  expect(searchBooks.mock.calls).toEqual([['dune']]);
});

test('a late reply does not replace a newer one', async () => {
  const replySenders = {};
  await openAddBook(
    query => new Promise(resolve => (replySenders[query] = resolve)),
  );
  for (const query of ['older', 'newer']) {
    await typeText(SEARCH_LABEL, query);
    await advanceTime(400);
  }

  for (const query of ['newer', 'older']) {
    replySenders[query]([buildCatalogBook(query)]);
    await advanceTime();
  }

  expect(screen.getByRole('button', { name: /100 pages/ })).toHaveTextContent(
    /newer/,
  );
});

test('a screen reader can archive a book', async () => {
  await renderApp();

  await runRowAction(/Walden/, 'archive');
  await pressControl('tab', 'Archived');

  expect(screen.getByRole('button', { name: /Walden/ })).toBeOnTheScreen();
});

test('deleting asks for confirmation', async () => {
  await renderApp();

  await runRowAction(/Walden/, 'delete');

  expect(screen.getByText('Delete “Walden”?')).toBeOnTheScreen();
});

test.each(['archive', 'delete'])(
  '%s says why it refuses the book of the open session',
  async actionName => {
    await renderApp();
    await pressButtons(/^Start session/, 'Start reading', 'Back');

    await runRowAction(/Jane Eyre/, actionName);

    expect(
      screen.getByText('Finish your session on this book first.'),
    ).toBeOnTheScreen();
  },
);

test('Library search covers finished books', async () => {
  await renderApp();
  await pressControl('tab', 'Library');
  await pressButtons('Search library');

  await typeText('Search your books', 'aurelius');

  expect(screen.getByRole('button', { name: /^Page \d/ })).toHaveTextContent(
    /Meditations/,
  );
});

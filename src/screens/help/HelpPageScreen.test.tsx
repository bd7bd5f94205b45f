import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { readdirSync, readFileSync } from 'node:fs';

import { renderApp } from '@test/helpers/renderApp';
import { changeEnvironment, openTab, pressButton, toggleSwitch } from '@test/helpers/userActions';

// Jest's asset transformer gives every file the ID 1. Here, as in Metro, each has its own.
const FILE_NAMES = readdirSync('assets/help');
FILE_NAMES.forEach((fileName, assetId) => {
  jest.doMock(`../../../assets/help/${fileName}`, () => assetId);
});

async function renderSettings() {
  const { services } = await renderApp();
  await openTab('Settings');
  const readText = jest
    .spyOn(services.bundledAssets, 'readText')
    .mockImplementation(async (assetId) =>
      readFileSync(`assets/help/${FILE_NAMES[assetId]}`, 'utf8'),
    );
  return { readText };
}

it('opens a page from the contents', async () => {
  await renderSettings();
  await pressButton('Manual');

  await pressButton('Getting started');

  expect(screen.getByRole('heading', { name: 'Cable or infrared' })).toBeOnTheScreen();
});

it("opens a screen's page from its help button", async () => {
  await renderSettings();
  await pressButton(/^Camera profile/);

  await pressButton('Open the manual');

  expect(screen.getByRole('heading', { name: 'Plan checks' })).toBeOnTheScreen();
});

it('serves each Markdown file at the route of its name', async () => {
  const { readText } = await renderSettings();
  await pressButton('Manual');

  for (const fileName of FILE_NAMES) {
    const name = fileName === 'auxInput.md' ? 'aux' : fileName.replace('.md', '');
    await changeEnvironment(() => router.replace(`/help/${name}`));
  }

  expect(readText.mock.calls.map(([assetId]) => FILE_NAMES[assetId])).toEqual(FILE_NAMES);
});

it('draws headings, paragraphs, list items and their markers in red at night', async () => {
  const { readText } = await renderSettings();
  readText.mockResolvedValue('## Heading\n\nParagraph\n\n- Bulleted\n\n1. Numbered\n');
  await toggleSwitch('Night theme');

  await pressButton('FAQ');

  for (const text of ['Heading', 'Paragraph', '•', 'Bulleted', '1.', 'Numbered']) {
    expect(screen.getByText(text)).toHaveStyle({ color: '#ff0000' });
  }
});

it('says that a page is loading', async () => {
  const { readText } = await renderSettings();
  readText.mockReturnValue(new Promise(() => {}));

  await pressButton('FAQ');

  expect(screen.getByText('Loading…')).toBeOnTheScreen();
});

it('reads a page again after a failure', async () => {
  const { readText } = await renderSettings();
  readText.mockRejectedValueOnce(new Error('ENOSPC'));
  await pressButton('FAQ');

  await pressButton('Try again');

  expect(screen.getByRole('heading', { name: 'How do I type a time?' })).toBeOnTheScreen();
});

it('shows the contents for an unknown page', async () => {
  await renderSettings();

  await changeEnvironment(() => router.push('/help/unknown'));

  expect(screen.getByRole('button', { name: 'Getting started' })).toBeOnTheScreen();
});

import { readdirSync, readFileSync } from 'node:fs';

import { isReleaseMode, MODES } from '@/domain/modes/modes';

import { findHelpPage } from './helpPages';

/** Headings other than `##`, quotes, rules, code, links, images, tables and HTML. */
const UNTHEMED_SYNTAX = /^(# |###|>|---| {4})|[`[|<]|https?:/m;

function listLinkedPages(): string[] {
  return readdirSync('src/screens', { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith('.tsx'))
    .flatMap(
      (path) => readFileSync(`src/screens/${path}`, 'utf8').match(/(?<=helpPage=")\w+/g) ?? [],
    );
}

it('has a page for each mode with a screen of its own', () => {
  const modes = Object.keys(MODES).filter((mode) => !isReleaseMode(mode));

  expect(modes.filter((mode) => findHelpPage(mode) === undefined)).toEqual([]);
});

it.each([...new Set(listLinkedPages())])('has the page %s that a screen links to', (name) => {
  expect(findHelpPage(name)).toBeDefined();
});

it.each(readdirSync('assets/help'))('uses only themed Markdown elements in %s', (fileName) => {
  expect(readFileSync(`assets/help/${fileName}`, 'utf8')).not.toMatch(UNTHEMED_SYNTAX);
});

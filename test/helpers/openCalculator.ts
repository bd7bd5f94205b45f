import { fillFields, openTab, pressButton } from './userActions';

/** Opens the calculator `title` from the Tools tab, and types `textByLabel` into its fields. */
export async function openCalculator(
  title: string,
  textByLabel: Record<string, string> = {},
): Promise<void> {
  await openTab('Tools');
  await pressButton(new RegExp(`^${title}`));
  await fillFields(textByLabel);
}

import Markdown, { type NativeOptions } from 'markdown-to-jsx/native';
import type { ReactElement } from 'react';

import { textStyles } from '@/ui/Text';
import { SPACING, useTheme } from '@/ui/theme';

const BODY_STYLE = { ...textStyles.body, lineHeight: 24 };

/** Themes `##` headings, paragraphs, bold and lists. Other elements keep the library's colors. */
export function ThemedMarkdown({ markdown }: { markdown: string }): ReactElement {
  const { colors } = useTheme();
  const markerStyle = { color: colors.accent, minWidth: SPACING.xl };
  const options: NativeOptions = {
    forceBlock: true,
    overrides: { h2: { props: { role: 'heading' } } },
    styles: {
      text: { ...BODY_STYLE, color: colors.text },
      paragraph: { ...BODY_STYLE, marginBottom: SPACING.md },
      heading2: {
        ...textStyles.title,
        lineHeight: 26,
        marginTop: SPACING.md,
        marginBottom: SPACING.sm,
      },
      listOrdered: { marginBottom: SPACING.md, gap: SPACING.sm },
      listUnordered: { marginBottom: SPACING.md, gap: SPACING.sm },
      listItemBullet: markerStyle,
      listItemNumber: markerStyle,
    },
  };
  return <Markdown options={options}>{markdown}</Markdown>;
}

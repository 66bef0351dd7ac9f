import type { IconName } from '../../../components';

export interface TextSelection {
  start: number;
  end: number;
}

interface Snippet {
  /** A block is separated from its neighbours by a blank line. */
  isBlock: boolean;
  /** `label` is the snippet's translated name. */
  format: (text: string, label: string) => string;
}

export const TOOLBAR_SNIPPETS = [
  { name: 'heading', icon: 'format-header-2', isBlock: true, format: (text) => `## ${text}` },
  { name: 'bold', icon: 'format-bold', isBlock: false, format: (text) => `**${text}**` },
  { name: 'list', icon: 'format-list-bulleted', isBlock: true, format: (text) => text.replace(/^/gm, '- ') },
  {
    name: 'steps',
    icon: 'format-list-numbered',
    isBlock: true,
    format: (text) => text.replace(/^/gm, '1. '),
  },
  { name: 'table', icon: 'table', isBlock: true, format: (text) => `| ${text} |  |\n| --- | --- |\n|  |  |` },
  {
    name: 'warning',
    icon: 'alert-outline',
    isBlock: true,
    format: (text, label) => `> **${label}:** ${text}`,
  },
  { name: 'link', icon: 'link-variant', isBlock: false, format: (text) => `[${text}](/planner)` },
] as const satisfies (Snippet & { name: string; icon: IconName })[];

/** Returns the new text and the index just after `replacement` in it. */
export function replaceSelection(
  markdown: string,
  { start, end }: TextSelection,
  replacement: string,
  isBlock: boolean,
) {
  const before = markdown.slice(0, start);
  const after = markdown.slice(end);
  const head = isBlock ? `${before.trimEnd()}\n\n${replacement}`.trimStart() : before + replacement;
  const tail = isBlock ? `\n\n${after.trimStart()}` : after;
  return { text: head + tail, caretIndex: head.length };
}

import { getLinkKind } from '@nahar/shared/courses/lesson-markdown';
import { Fragment } from 'react';
import Markdown, { MarkdownIt, type RenderFunction, type RenderRules } from 'react-native-markdown-display';
import { Divider, Stack } from '../../../components';
import { Callout, CodeBlock, Heading, ListItem } from './blocks';
import { LessonImage } from './LessonImage';
import { InlineLink, LinkButton } from './links';
import { findSoleLink, getNodeText } from './syntaxTree';
import { Table, TableCell, TableRow } from './Table';
import { TextBlock, TextSpan, type SpanKind } from './text';

/** With `html` off, tags in a lesson are parsed as text. */
const PARSER = MarkdownIt({ html: false, linkify: false, typographer: false });

function createSpanRule(kind?: SpanKind): RenderFunction {
  return function renderSpan(node, children) {
    return (
      <TextSpan key={node.key} kind={kind}>
        {children.length > 0 ? children : node.content}
      </TextSpan>
    );
  };
}

function createHeadingRule(kind: 'heading' | 'subheading'): RenderFunction {
  return function renderHeading(node, children) {
    return (
      <Heading key={node.key} kind={kind}>
        {children}
      </Heading>
    );
  };
}

const renderChildren: RenderFunction = (node, children) => <Fragment key={node.key}>{children}</Fragment>;

const renderCode: RenderFunction = (node) => <CodeBlock key={node.key} code={node.content} />;

const renderList: RenderFunction = (node, children) => (
  <Stack key={node.key} role="list" gap="sm">
    {children}
  </Stack>
);

const renderCell: RenderFunction = (node, children) => (
  <TableCell key={node.key} columnIndex={node.index} isHeader={node.type === 'th'}>
    {children}
  </TableCell>
);

const RULES: RenderRules = {
  body: (node, children) => (
    <Stack key={node.key} gap="lg">
      {children}
    </Stack>
  ),
  heading1: createHeadingRule('heading'),
  heading2: createHeadingRule('heading'),
  heading3: createHeadingRule('subheading'),
  heading4: createHeadingRule('subheading'),
  heading5: createHeadingRule('subheading'),
  heading6: createHeadingRule('subheading'),
  paragraph(node, children) {
    const link = findSoleLink(node);
    if (link && getLinkKind(link.attributes.href)) {
      return <LinkButton key={node.key} url={link.attributes.href} label={getNodeText(link)} />;
    }
    return (
      <Stack key={node.key} gap="xs">
        {children}
      </Stack>
    );
  },
  blockquote: (node, children) => (
    <Callout key={node.key} text={getNodeText(node)}>
      {children}
    </Callout>
  ),
  hr: (node) => <Divider key={node.key} />,
  code_block: renderCode,
  fence: renderCode,
  bullet_list: renderList,
  ordered_list: renderList,
  list_item(node, children, [list]) {
    const ordinal = list?.type === 'ordered_list' ? Number(list.attributes.start ?? 1) + node.index : null;
    return (
      <ListItem key={node.key} ordinal={ordinal}>
        {children}
      </ListItem>
    );
  },
  table: (node, children) => (
    <Table key={node.key} node={node}>
      {children}
    </Table>
  ),
  thead: renderChildren,
  tbody: renderChildren,
  tr: (node, children, [section]) => (
    <TableRow key={node.key} rowIndex={node.index} isHeader={section?.type === 'thead'}>
      {children}
    </TableRow>
  ),
  th: renderCell,
  td: renderCell,
  image: (node) => <LessonImage key={node.key} url={node.attributes.src} caption={node.attributes.alt} />,
  link: (node, children) => (
    <InlineLink key={node.key} url={node.attributes.href}>
      {children}
    </InlineLink>
  ),
  // A picture opens its viewer, so a link around one is dropped.
  blocklink: renderChildren,
  textgroup: (node, children) => <TextBlock key={node.key}>{children}</TextBlock>,
  // The parser already ends the text group at a hard break.
  hardbreak: () => null,
  text: createSpanRule(),
  strong: createSpanRule('strong'),
  em: createSpanRule('emphasis'),
  s: createSpanRule('strikethrough'),
  code_inline: createSpanRule('code'),
};

export function MarkdownRenderer({ markdown }: { markdown: string }) {
  return (
    <Markdown markdownit={PARSER} rules={RULES}>
      {markdown}
    </Markdown>
  );
}

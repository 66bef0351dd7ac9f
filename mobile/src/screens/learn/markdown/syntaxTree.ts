import type { ASTNode } from 'react-native-markdown-display';

export function getNodeText(node: ASTNode): string {
  return node.children.length > 0 ? node.children.map(getNodeText).join('') : (node.content ?? '');
}

/** Returns the link when it is the node's only content. */
export function findSoleLink(node: ASTNode): ASTNode | null {
  if (node.type === 'link') return node;
  const [child, sibling] = node.children;
  return child && !sibling ? findSoleLink(child) : null;
}

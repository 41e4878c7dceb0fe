import type { ResolvedInput } from '@/engine/resolve/resolve';
import type { SyntaxNode } from '@/engine/syntax/types';

export interface InputSource {
  text: string;
  tree: SyntaxNode;
}

export type ParsedInput = InputSource & ResolvedInput;

import type { ReactElement } from 'react';

import { IconTile } from '@/components/list/IconTile';
import { MathIcon } from '@/components/math/MathIcon';
import type { IconName } from '@/components/primitives/Icon';
import type { ResultKind } from '@/engine/protocol';

const KIND_ICONS: Record<ResultKind, IconName | ReactElement> = {
  arithmetic: 'calculator-outline',
  equation: <MathIcon latex="x{=}" size={16} />,
  derivative: <MathIcon latex="f'" />,
  integral: <MathIcon latex="\textstyle\int" />,
  limit: <MathIcon latex="\lim" size={14} />,
  matrix: 'grid-outline',
  set: <MathIcon latex="\{\,\}" />,
  other: <MathIcon latex="x^{2}" size={17} />,
};

export function KindIcon({ kind }: { kind: ResultKind }) {
  return <IconTile icon={KIND_ICONS[kind]} />;
}

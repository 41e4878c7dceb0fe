import { Children, type PropsWithChildren } from 'react';

import { Panel } from '@/components/primitives/Panel';

import { Divider } from './Divider';

interface ListGroupProps extends PropsWithChildren {
  /** False for rows whose text does not start after a standard icon tile. */
  hasInsetDividers?: boolean;
}

/** A panel with a divider between each two of its rows. */
export function ListGroup({ hasInsetDividers = true, children }: ListGroupProps) {
  const rows = Children.toArray(children);
  return (
    <Panel>
      {Children.map(rows, (row, index) => (
        <>
          {index > 0 && <Divider isInset={hasInsetDividers} />}
          {row}
        </>
      ))}
    </Panel>
  );
}

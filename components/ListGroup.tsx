import { Children, type PropsWithChildren } from 'react';

import { Divider } from './Divider';
import { Panel } from './Panel';

/** A panel with a divider between each two of its rows. */
export function ListGroup({ children }: PropsWithChildren) {
  const rows = Children.toArray(children);
  return (
    <Panel>
      {Children.map(rows, (row, index) => (
        <>
          {index > 0 && <Divider isInset />}
          {row}
        </>
      ))}
    </Panel>
  );
}

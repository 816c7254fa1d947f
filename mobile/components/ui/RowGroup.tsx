import { Children, Fragment, isValidElement } from 'react';
import type { ViewProps } from 'react-native';
import { Card } from './Card';
import { Divider } from './Divider';

type Props = Pick<ViewProps, 'children' | 'style' | 'role' | 'aria-label'>;

/** Rows on one card, with a line between each two. */
export function RowGroup({ children, ...rest }: Props) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card {...rest} compact flush>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

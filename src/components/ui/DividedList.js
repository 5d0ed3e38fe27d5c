import { Children, Fragment } from 'react';
import { Column } from './Column';
import { Divider } from './Divider';

/** Puts a divider between its children. */
export function DividedList({ gap = 'sm', children }) {
  return (
    <Column gap={gap}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Column>
  );
}

import { Children, isValidElement, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

import { Divider } from './card';
import { useStyles } from './row-group.styles';

interface RowGroupProps extends PropsWithChildren {
  /** For rows of one line, such as checkboxes. */
  isCompact?: boolean;
}

interface GroupedRowProps extends RowGroupProps {
  index: number;
  rowCount: number;
}

/** One row with its part of the group's outline, so that a virtualized list can draw a group. */
export function GroupedRow({ index, rowCount, isCompact, children }: GroupedRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.row, index === 0 && styles.firstRow, index === rowCount - 1 && styles.lastRow]}>
      {index > 0 && <Divider />}
      <View style={[styles.content, isCompact && styles.compactContent]}>{children}</View>
    </View>
  );
}

/** A card with a divider between its children. */
export function RowGroup({ isCompact, children }: RowGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <GroupedRow key={row.key} index={index} rowCount={rows.length} isCompact={isCompact}>
          {row}
        </GroupedRow>
      ))}
    </View>
  );
}

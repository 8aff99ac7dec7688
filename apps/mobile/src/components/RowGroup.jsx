import { Children, Fragment } from 'react';
import { Divider } from 'react-native-paper';
import { surfaceStyles as styles } from '../styles/surfaces.styles';
import { Card } from './Card';

/** A card of rows with a hairline between each two. */
export function RowGroup({ children, ...props }) {
  return (
    <Card style={styles.rowGroup} {...props}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider bold />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

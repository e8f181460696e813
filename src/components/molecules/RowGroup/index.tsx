import type { ReactElement, ReactNode } from 'react';

import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';

import { Separator } from '@/components/atoms/Separator';
import { Surface } from '@/components/atoms/Surface';

interface Props {
  children: ReactNode;
}

/** A card of a few rows. A list that can grow long uses RowList. */
export function RowGroup({ children }: Props): ReactElement {
  return (
    <Surface style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={(row as ReactElement).key}>
          {index > 0 && <Separator />}
          {row}
        </Fragment>
      ))}
    </Surface>
  );
}

const styles = StyleSheet.create({
  group: { gap: 0, paddingVertical: 0 },
});

import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { EmptyState, type EmptyStateProps } from '../EmptyState';
import { Spinner } from '../Spinner';
import { Card, GroupFooter, GroupHeader, type GroupHeaderProps } from './parts';

export interface GroupProps extends GroupHeaderProps {
  footer?: string;
  /** `loading` and `empty` show while the group has no rows. */
  loading?: boolean;
  empty?: EmptyStateProps;
  children?: ReactNode;
}

export function Group({
  footer,
  loading,
  empty,
  children,
  ...header
}: GroupProps) {
  const hasRows = Children.toArray(children).length > 0;
  const placeholder = loading ? (
    <Spinner />
  ) : (
    empty && <EmptyState {...empty} />
  );
  return (
    <View>
      <GroupHeader {...header} />
      <Card>{hasRows ? children : placeholder}</Card>
      <GroupFooter text={footer} />
    </View>
  );
}

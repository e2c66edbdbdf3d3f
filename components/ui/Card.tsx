import { clsx } from 'clsx';
import { Children, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Divider } from 'react-native-paper';

export function Card({ className, ...props }: ViewProps) {
  return (
    <View className={clsx('rounded-card border border-outline bg-surface', className)} {...props} />
  );
}

/** A card with a divider between its children. */
export function ListCard({ children }: { children: ReactNode }) {
  return (
    <Card className="px-3.5">
      {Children.map(Children.toArray(children), (child, index) => (
        <>
          {index > 0 && <Divider bold />}
          {child}
        </>
      ))}
    </Card>
  );
}

export interface SegmentPosition {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a card in a virtualised list, where the rows have no common parent. */
export function CardSegment({ isFirst, isLast, children }: SegmentPosition & ViewProps) {
  return (
    <View
      className={clsx(
        'overflow-hidden border-x border-outline bg-surface',
        isFirst && 'rounded-t-card border-t',
        isLast && 'rounded-b-card border-b',
      )}
    >
      {!isFirst && <Divider bold horizontalInset />}
      {children}
    </View>
  );
}

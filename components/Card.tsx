import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { lift } from '../theme/shadows';

interface Props {
  children: ReactNode;
  className?: string;
}

export function Card({ children, className = 'gap-3 p-4' }: Props) {
  return (
    <View className={`rounded-card bg-card ${className}`} style={lift.low}>
      {children}
    </View>
  );
}

/** A card of rows, with a hairline between each child and the next. */
export function RowCard({ children }: Pick<Props, 'children'>) {
  return (
    <Card className="px-4 py-1">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <View
            key={row.key}
            className={`border-rim ${index > 0 ? 'border-t' : ''}`}
          >
            {row}
          </View>
        ))}
    </Card>
  );
}

export function Hairline() {
  return <View className="h-px bg-rim" />;
}

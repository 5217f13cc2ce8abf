import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Cost } from '../../shared/bar/money';
import type { Strength } from '../../shared/bar/strength';
import { Badge } from '../Badge';
import { Text } from '../Text';

const LONG_NAME = 28;

interface Props {
  picture: ReactNode;
  name: string;
  subtitle: string;
  strength: Strength;
  cost: Cost;
}

/** A recipe's or prep's picture, name and marks. */
export function SpecHeading({
  picture,
  name,
  subtitle,
  strength,
  cost,
}: Props) {
  return (
    <View className="flex-row items-center gap-4">
      {picture}
      <View className="flex-1 gap-1">
        <Text
          variant={name.length > LONG_NAME ? 'figure' : 'title'}
          role="heading"
        >
          {name}
        </Text>
        {!!subtitle && <Text tone="smoke">{subtitle}</Text>}
        <View className="flex-row flex-wrap gap-1.5">
          {strength.alcoholFree && <Badge label="Alcohol-free" accent="mint" />}
          {strength.trace && (
            <Badge label="Holds a trace of alcohol" accent="amber" />
          )}
          {cost.incomplete && <Badge label="Cost incomplete" accent="amber" />}
          {cost.estimate && (
            <Badge label="Cost is an estimate" accent="amber" />
          )}
        </View>
      </View>
    </View>
  );
}

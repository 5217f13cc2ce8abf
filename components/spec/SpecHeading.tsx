import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAccess } from '../../hooks/useAccess';
import type { Cost } from '../../shared/bar/money';
import type { Strength } from '../../shared/bar/strength';
import { Badge } from '../Badge';
import { RecordTitle } from '../RecordTitle';
import { TeamBadge } from '../TeamBadge';
import { Text } from '../Text';

interface Props {
  picture: ReactNode;
  name: string;
  teamId: string | null;
  subtitle: string;
  strength: Strength;
  cost: Cost;
}

/** A recipe's or prep's picture, name and marks. */
export function SpecHeading({
  picture,
  name,
  teamId,
  subtitle,
  strength,
  cost,
}: Props) {
  const { canSeeCosts } = useAccess(teamId);
  return (
    <View className="flex-row items-center gap-4">
      {picture}
      <View className="flex-1 gap-1">
        <RecordTitle name={name} />
        {!!subtitle && <Text tone="smoke">{subtitle}</Text>}
        <TeamBadge teamId={teamId} />
        <View className="flex-row flex-wrap gap-1.5">
          {strength.alcoholFree && <Badge label="Alcohol-free" accent="mint" />}
          {strength.trace && (
            <Badge label="Holds a trace of alcohol" accent="amber" />
          )}
          {canSeeCosts && cost.incomplete && (
            <Badge label="Cost incomplete" accent="amber" />
          )}
          {canSeeCosts && cost.estimate && (
            <Badge label="Cost is an estimate" accent="amber" />
          )}
        </View>
      </View>
    </View>
  );
}

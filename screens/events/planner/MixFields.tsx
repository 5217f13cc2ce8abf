import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { RowCard } from '../../../components/Card';
import { DrinkPicker } from '../../../components/DrinkPicker';
import { Notice } from '../../../components/Notice';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { useFormat } from '../../../hooks/useFormat';
import { useFormFields } from '../../../hooks/useFormFields';
import { useRecords } from '../../../hooks/useLibrary';
import { shareGap } from '../../../shared/bar/eventMix';
import { shareGapNote } from '../../../shared/documents/eventWording';
import { showMenu } from '../../../stores/overlayStore';
import { KIND_ICONS } from '../../lists/kindIcons';
import type { EventValues } from './eventValues';
import { MixRow } from './MixRow';
import { useMixRows } from './useMixRows';

function ShareTotal({ onEvenOut }: { onEvenOut(): void }) {
  const format = useFormat();
  const { percent } = useFormFields();
  const mix = useWatch<EventValues, 'mix'>({ name: 'mix' });
  const gap = shareGap(
    mix.map(row => percent.safeParse(row.sharePct).data ?? '0'),
  );
  return (
    <Notice
      accent={gap.isZero() ? 'mint' : 'amber'}
      message={
        gap.isZero() ? 'The shares total 100%.' : shareGapNote(gap, format)
      }
      action={{ label: 'Even out', onPress: onEvenOut }}
    />
  );
}

export function MixFields() {
  const { rows, add, remove, evenOut, startFrom } = useMixRows();
  const [picking, setPicking] = useState(false);
  const menus = useRecords('list').filter(
    list => list.kind === 'menu' && list.entries.length > 0,
  );
  const offerMenus = () =>
    showMenu(
      'Start from a menu',
      menus.map(menu => ({
        label: menu.name,
        icon: KIND_ICONS.menu,
        onPress: () => startFrom(menu),
      })),
      'Its drinks come in at their prices, in even shares.',
    );

  return (
    <Section
      title="Drinks"
      note="Each drink’s share of the orders, and what it sells for."
    >
      <RowCard>
        {rows.map((row, index) => (
          <MixRow
            key={row.id}
            index={index}
            recipeId={row.recipeId}
            onRemove={() => remove(index)}
          />
        ))}
        <Row
          title="Add drinks"
          icon={Plus}
          tone="bitters"
          trailing={null}
          onPress={() => setPicking(true)}
        />
      </RowCard>
      {rows.length > 0 && <ShareTotal onEvenOut={evenOut} />}
      {rows.length === 0 && menus.length > 0 && (
        <Button
          label="Start from a menu"
          icon={KIND_ICONS.menu}
          look="secondary"
          onPress={offerMenus}
        />
      )}
      <DrinkPicker
        visible={picking}
        excludedIds={rows.map(row => row.recipeId)}
        onAdd={add}
        onClose={() => setPicking(false)}
      />
    </Section>
  );
}

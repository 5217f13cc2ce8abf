import { FigureStrip } from '../../components/FigureStrip';
import { FlagBadges } from '../../components/products/FlagBadges';
import { useFormat } from '../../hooks/useFormat';
import { useLibrary } from '../../hooks/useLibrary';
import { recipeFigures } from '../../shared/bar/figures';
import type { StoredQuantity } from '../../shared/parsing/quantities';
import { draftLine } from '../../shared/records/drafts';
import type { DisplayUnit, SizeUnit } from '../../shared/records/enums';
import type { Product } from '../../shared/records/types';

/** The quantities that buyers compare prices by. */
const YARDSTICKS: Record<
  SizeUnit | DisplayUnit,
  StoredQuantity & { label: string }
> = {
  ml: { amount: '1000', unit: 'ml', label: 'per litre' },
  oz: { amount: '1', unit: 'oz', label: 'per oz' },
  g: { amount: '1000', unit: 'g', label: 'per kg' },
  piece: { amount: '1', unit: 'piece', label: 'per piece' },
};

export function ProductFigures({ product }: { product: Product }) {
  const format = useFormat();
  const library = useLibrary();
  const { id, price, currency, size, sizeUnit, packCount } = product;

  const figuresFor = ({ amount, unit }: StoredQuantity) =>
    recipeFigures(
      {
        lines: [draftLine({ pantryItemId: id, amount, unit })],
        dilutionPct: '0',
        serves: 1,
      },
      { library, currency },
    );

  const yardstick = YARDSTICKS[sizeUnit === 'ml' ? format.unit : sizeUnit];
  const { cost, flags } = figuresFor(yardstick);
  const perSingle = sizeUnit === 'ml' ? 'per bottle' : 'per pack';
  const byCase = packCount > 1;

  return (
    <>
      <FigureStrip
        figures={[
          {
            value: format.money(price, currency),
            label: byCase ? 'per case' : perSingle,
          },
          byCase &&
            size !== null && {
              value: format.cost(
                figuresFor({ amount: size, unit: sizeUnit }).cost,
              ),
              label: perSingle,
            },
          {
            value: format.cost(cost.incomplete ? null : cost),
            label: yardstick.label,
          },
        ]}
      />
      <FlagBadges
        flags={flags.filter(flag => flag.kind !== 'alcoholNotByVolume')}
      />
    </>
  );
}

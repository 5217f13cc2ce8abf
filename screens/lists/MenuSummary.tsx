import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { Chip, ChipGroup } from '../../components/Chip';
import { FigureStrip } from '../../components/FigureStrip';
import { Notice } from '../../components/Notice';
import { useFormat } from '../../hooks/useFormat';
import { getPriceSuggestions } from '../../shared/bar/listEdits';
import type { MenuPricing } from '../../shared/bar/menus';
import { menuHeadlines } from '../../shared/documents/menuWording';
import { showMenu } from '../../stores/overlayStore';
import type { Pricing } from './useMenuPrices';

interface Props {
  figures: MenuPricing;
  currency: string;
  targetPct: string | null;
  pricing: Pricing;
  onEditTarget(): void;
}

export const MenuSummary = memo(
  ({ figures, currency, targetPct, pricing, onEditTarget }: Props) => {
    const format = useFormat();
    const { navigate } = useNavigation();
    const { drinks } = figures;
    const costed = drinks.filter(drink => !drink.cost.incomplete);
    const incomplete = drinks.length - costed.length;
    const suggestions = getPriceSuggestions(costed);

    const choice = (label: string, prices: Map<string, string>) => {
      const counted = format.count(prices.size, 'drink');
      return (
        prices.size > 0 && {
          label,
          detail: `Changes ${counted}`,
          onPress: () => pricing.replace(prices, `Priced ${counted}`),
        }
      );
    };
    const offerSuggestions = () =>
      showMenu(
        'Use suggested prices',
        [
          choice(
            'For drinks with no price',
            getPriceSuggestions(costed.filter(drink => !drink.price)),
          ),
          choice('For the whole menu', suggestions),
        ],
        incomplete > 0
          ? 'Drinks with an incomplete cost are left as they are, since their suggestions are too low.'
          : undefined,
      );
    const needsChoice = incomplete > 0 || drinks.some(drink => drink.price);
    const applySuggestions = () =>
      pricing.replace(
        suggestions,
        `Priced ${format.count(suggestions.size, 'drink')}`,
      );

    return (
      <View className="gap-2">
        <FigureStrip figures={menuHeadlines(figures, targetPct, format)} />
        <ChipGroup>
          <Chip
            label={targetPct ? 'Change target' : 'Set a target'}
            onPress={onEditTarget}
          />
          {suggestions.size > 0 && (
            <Chip
              label="Use suggested prices"
              onPress={needsChoice ? offerSuggestions : applySuggestions}
            />
          )}
        </ChipGroup>
        {incomplete > 0 && (
          <Notice
            accent="amber"
            message={`${format.count(incomplete, 'drink has', 'drinks have')} an incomplete cost, so figures marked + are too low.`}
            action={{
              label: 'Complete costs',
              onPress: () =>
                navigate('CostGaps', {
                  recipeIds: drinks.map(({ recipe }) => recipe.id),
                  currency,
                }),
            }}
          />
        )}
      </View>
    );
  },
);

import { Card } from '../../components/Card';
import { CurrencyField } from '../../components/CurrencyField';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Segments } from '../../components/Segments';
import { SetAsideNotice } from '../../components/SetAsideNotice';
import { Text } from '../../components/Text';
import { useCommit } from '../../hooks/useCommit';
import { useSettings } from '../../hooks/useLibrary';
import { ImportRecipesSection } from '../recipe-import/ImportRecipesSection';
import { BackupRow } from '../backup/BackupRow';
import { AccountSection } from './AccountSection';
import { LeaveAccount } from './LeaveAccount';
import { LibraryBook } from './LibraryBook';
import { useChangeCurrency } from './useChangeCurrency';

const UNITS = { ml: 'Millilitres (ml)', oz: 'Ounces (oz)' };

export function SettingsScreen() {
  const commit = useCommit();
  const settings = useSettings();
  const changeCurrency = useChangeCurrency();
  return (
    <Screen title="Settings">
      <SetAsideNotice />
      <AccountSection />
      <Section title="Measures">
        <Card>
          <Segments
            label="Units"
            options={UNITS}
            value={settings.unit}
            onChange={unit => commit([], { settings: { ...settings, unit } })}
          />
          <Text variant="caption">
            This changes how measures are shown. Each spec stays as you wrote
            it.
          </Text>
        </Card>
      </Section>
      <Section title="Money">
        <Card>
          <CurrencyField
            label="Currency"
            value={settings.currency}
            onChange={changeCurrency}
          />
          <Text variant="caption">
            Your recipes are costed in it, and new products and menus start in
            it.
          </Text>
        </Card>
      </Section>
      <ImportRecipesSection />
      <LibraryBook />
      <BackupRow />
      <LeaveAccount />
    </Screen>
  );
}

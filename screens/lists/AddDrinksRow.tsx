import Plus from 'lucide-react-native/icons/plus';
import { Hairline } from '../../components/Card';
import { Row } from '../../components/Row';

export function AddDrinksRow({ onAdd }: { onAdd(): void }) {
  return (
    <>
      <Hairline />
      <Row
        title="Add drinks"
        icon={Plus}
        tone="bitters"
        trailing={null}
        onPress={onAdd}
      />
    </>
  );
}

import { Row } from '../../components/Row';
import { WebLink } from '../../components/WebLink';
import { getSiteName } from '../../shared/research/getSiteName';

export function ProductSources({ urls }: { urls: string[] }) {
  return (
    <Row
      title="Sources"
      detail={urls.map(url => (
        <WebLink key={url} url={url} label={getSiteName(url)} />
      ))}
    />
  );
}

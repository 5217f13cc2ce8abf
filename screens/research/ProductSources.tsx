import { Row } from '../../components/Row';
import { WebLink } from '../../components/WebLink';

const URL_PREFIX = /^https?:\/\/(www\.)?/i;

export function ProductSources({ urls }: { urls: string[] }) {
  return (
    <Row
      title="Sources"
      detail={urls.map(url => (
        <WebLink key={url} url={url} label={url.replace(URL_PREFIX, '')} />
      ))}
    />
  );
}

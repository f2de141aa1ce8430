/** The two links that the stores require wherever a subscription is sold. */
import { links } from '@/core/navigation/links';
import { openWebPage, termsUrl } from '@/state/legal';
import { Card, Divider, LinkRow } from '../components/Card';
import { Text } from '../components/Text';
import { goTo } from '../page/navigation';
import { ExternalRow } from './ExternalRow';

export const WebPageRow = ({ title, url }: { title: string; url: string }) => (
  <ExternalRow
    title={title}
    open={() => openWebPage(url)}
    failure={`No browser opened. The address is ${url}`}
  />
);

export const LegalCard = () => (
  <Card>
    <LinkRow
      icon="shield"
      title="Privacy Policy"
      detail="No account, no ads, no tracking, and no data collected."
      onPress={() => goTo(links.privacy)}
    />
    <Divider />
    {termsUrl ? (
      <WebPageRow title="Terms of Use" url={termsUrl} />
    ) : (
      <Text kind="note">This test build links to no Terms of Use.</Text>
    )}
  </Card>
);

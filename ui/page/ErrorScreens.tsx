/** Screens that have nothing to show but a way home. */
import { links } from '@/core/navigation/links';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { Text } from '../components/Text';
import { returnTo } from './navigation';
import { Screen } from './Screen';

interface Props {
  title: string;
  text: string;
  retry?: () => void;
}

export function ErrorScreen({ title, text, retry }: Props) {
  const goHome = () => {
    returnTo(links.home);
    retry?.();
  };
  return (
    <Screen title={title} parent={links.home}>
      <Card>
        <Text>{text}</Text>
        <Button tone="primary" onPress={goHome}>
          Go to Spots
        </Button>
        {retry && <Button onPress={retry}>Try again</Button>}
      </Card>
    </Screen>
  );
}

export const NotFound = () => (
  <ErrorScreen
    title="Not found"
    text="This link leads to nothing on this device. It may have been deleted."
  />
);

export const crashFallback = (retry: () => void) => (
  <ErrorScreen title="This screen failed" text="Your spots and stands are safe." retry={retry} />
);

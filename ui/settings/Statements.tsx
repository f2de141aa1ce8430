import { Card, Heading } from '../components/Card';
import { Text } from '../components/Text';

/** Plain prose: a card of paragraphs under each heading. */
export const Statements = ({ sections }: { sections: Record<string, string[]> }) =>
  Object.entries(sections).map(([title, paragraphs]) => (
    <Card key={title}>
      <Heading title={title} />
      {paragraphs.map((text) => (
        <Text key={text}>{text}</Text>
      ))}
    </Card>
  ));

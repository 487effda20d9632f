import { Card } from '../../../components/ui/Card';
import { Column } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import { Explanation } from './Explanation';

// Importing package.json would ship all of it. A test keeps the two in step.
const VERSION = '1.0.0';

export function AboutCard() {
  return (
    <Card title="About">
      <Column>
        <Text variant="title" color="primary">
          Lastdrop
        </Text>
        <Text variant="caption" color="muted">
          Version {VERSION}
        </Text>
      </Column>
      <Explanation title="Privacy">
        Your journal stays on this device. There is no account and no tracking.
        Only what you export or share leaves it, and the text that you send to
        your own AI provider with Extract.
      </Explanation>
      <Explanation title="Fonts">
        Playfair Display, © 2017 The Playfair Display Project Authors, under the
        SIL Open Font License 1.1. Material Design Icons, by Pictogrammers,
        under the Apache License 2.0.
      </Explanation>
    </Card>
  );
}

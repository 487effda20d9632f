import { useBottleFacts } from '../../components/bottle/useBottleFacts';
import { Flow } from '../../components/layout/Flow';
import { Screen } from '../../components/layout/Screen';
import { Scroll } from '../../components/layout/Scroll';
import { StackHeader } from '../../components/layout/StackHeader';
import {
  useAppNavigation,
  useParams,
} from '../../components/navigation/routes';
import { useLeaveWhen } from '../../components/navigation/useLeaveWhen';
import { IconButton } from '../../components/ui/IconButton';
import type { BottleFacts } from '../../domain/bottles/facts';
import {
  describeKind,
  describeStanding,
  formatMl,
} from '../../domain/bottles/wording';
import { ordinalWord } from '../../domain/text/ordinal';
import { dotted } from '../../domain/text/wording';
import { BottleLinks } from './components/BottleLinks';
import { FigureTiles } from './components/FigureTiles';
import { LevelActions } from './components/LevelActions';
import { LevelCard } from './components/LevelCard';
import { LevelChart } from './components/LevelChart';
import { ReadingsCard } from './components/ReadingsCard';
import { VerdictCard } from './components/VerdictCard';

function subtitleOf(facts: BottleFacts): string {
  const { bottle, place } = facts;
  return dotted(
    `${ordinalWord(place)} ${describeKind(bottle)}`,
    bottle.sizeMl !== undefined && formatMl(bottle.sizeMl),
    describeStanding(facts).toLowerCase(),
  );
}

export function BottleScreen() {
  const navigation = useAppNavigation();
  const { bottleId } = useParams<'Bottle'>();
  const facts = useBottleFacts(bottleId);
  useLeaveWhen(!facts);
  if (!facts) {
    return null;
  }

  return (
    <Screen
      header={
        <StackHeader
          title={facts.perfume.name}
          subtitle={subtitleOf(facts)}
          actions={
            <>
              {facts.bottle.status === 'empty' && (
                <IconButton
                  look="onGradient"
                  label="Share image"
                  icon="share-variant-outline"
                  onPress={() =>
                    navigation.navigate('Share', {
                      subject: { kind: 'bottle', bottleId },
                    })
                  }
                />
              )}
              <IconButton
                look="onGradient"
                label="Edit bottle"
                icon="pencil-outline"
                onPress={() =>
                  navigation.navigate('BottleEditor', { bottleId })
                }
              />
            </>
          }
        />
      }
    >
      <Scroll>
        <Flow>
          <>
            <LevelCard {...facts} />
            <LevelActions {...facts} />
            <VerdictCard {...facts} />
            <LevelChart {...facts} />
          </>
          <>
            <FigureTiles {...facts} />
            <ReadingsCard {...facts} />
            <BottleLinks {...facts} />
          </>
        </Flow>
      </Scroll>
    </Screen>
  );
}

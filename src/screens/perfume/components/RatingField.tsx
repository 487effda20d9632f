import { StyleSheet } from 'react-native';
import { Field } from '../../../components/forms/Field';
import { Icon } from '../../../components/ui/Icon';
import { IconButton } from '../../../components/ui/IconButton';
import { Row } from '../../../components/ui/Stack';
import { Touchable } from '../../../components/ui/Touchable';
import { counted } from '../../../domain/text/wording';
import { radius, TOUCH_TARGET } from '../../../theme/spacing';
import { starIcon, STARS } from './starIcon';

interface Props {
  value: number | undefined;
  onChange(rating: number | undefined): void;
}

/** Half a star is too small for a thumb, so a second tap on a star halves it. */
export function RatingField({ value, onChange }: Props) {
  return (
    <Field
      label="Rating"
      hint={`${value ? counted(value, 'star') : 'Not rated'}. Tap a star again for a half.`}
    >
      <Row wrap>
        {STARS.map(star => {
          const next = value === star ? star - 0.5 : star;
          return (
            <Touchable
              key={star}
              aria-label={`Rate ${counted(next, 'star')}`}
              onPress={() => onChange(next)}
              style={styles.star}
            >
              <Icon name={starIcon(star, value)} size={34} color="accent" />
            </Touchable>
          );
        })}
        {value !== undefined && (
          <IconButton
            label="Clear rating"
            icon="close"
            onPress={() => onChange(undefined)}
          />
        )}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  star: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});

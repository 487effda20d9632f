import { useContext, useEffect, useRef, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/spacing';
import { RefusalsContext, ScrollPlaceContext } from '../layout/scrollPlace';
import { Text } from '../ui/Text';
import { useAnnouncement } from '../ui/useAnnouncement';

export interface FieldProps {
  label: string;
  /** For a control that says what it is by itself. Screen readers still get the label. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
}

/** A control with its label above, and its hint or error below. */
export function Field({
  label,
  hideLabel,
  hint,
  error,
  children,
}: PropsWithChildren<FieldProps>) {
  const field = useRef<View>(null);
  const place = useContext(ScrollPlaceContext);
  const refusals = useContext(RefusalsContext);

  useAnnouncement(error);
  useEffect(() => {
    if (error) {
      place?.reveal(field.current);
    }
  }, [error, refusals, place]);

  return (
    <View ref={field} collapsable={false} style={styles.field}>
      {!hideLabel && (
        <Text variant="label" color="muted">
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <Text role="alert" variant="label" color="danger">
          {error}
        </Text>
      ) : hint ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: space.xs } });

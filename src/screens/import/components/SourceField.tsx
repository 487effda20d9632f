import { StyleSheet, type TextInputProps } from 'react-native';
import type { FieldProps } from '../../../components/forms/Field';
import { TextField } from '../../../components/forms/TextField';
import { usePane } from '../../../components/layout/contexts';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import {
  selectImporter,
  sourceChanged,
  type ImportMode,
} from '../../../state/slices/importerSlice';

interface Props extends FieldProps, Pick<TextInputProps, 'placeholder'> {
  mode: ImportMode;
}

/** The pasted text of one mode, with whatever went wrong in reading it. */
export function SourceField({ mode, ...field }: Props) {
  const dispatch = useAppDispatch();
  const { text, problem } = useAppSelector(selectImporter).sources[mode];
  return (
    <TextField
      {...field}
      multiline
      autoCapitalize="none"
      autoCorrect={false}
      value={text}
      error={problem}
      style={usePane().short ? styles.low : styles.tall}
      onChange={typed => dispatch(sourceChanged({ mode, text: typed }))}
    />
  );
}

const styles = StyleSheet.create({
  low: { height: 96 },
  tall: { height: 184 },
});

import { StyleSheet, View } from 'react-native';
import { space, TOUCH_TARGET } from '../../theme/spacing';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Input } from './Input';

interface Props {
  value: string;
  onChange(text: string): void;
}

export function SearchBox({ value, onChange }: Props) {
  return (
    <View style={styles.box}>
      <Input
        label="Search"
        placeholder="Search"
        maxScale={1.5}
        value={value}
        onChange={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={value ? styles.filled : styles.blank}
      />
      {value ? (
        <View style={styles.clear}>
          <IconButton
            label="Clear search"
            icon="close-circle-outline"
            onPress={() => onChange('')}
          />
        </View>
      ) : (
        <View style={styles.lens}>
          <Icon name="magnify" color="muted" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: 'center' },
  blank: { paddingLeft: 40 },
  filled: { paddingRight: TOUCH_TARGET },
  lens: { position: 'absolute', left: space.md, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});

import { Children, isValidElement, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../theme/useTheme';

/** The rows of a card, with a line between each two. */
export function Divided({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <View>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <View key={row.key} style={index > 0 && styles.lined}>
            {row}
          </View>
        ))}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  lined: { borderTopWidth: 1, borderTopColor: colors.line },
}));

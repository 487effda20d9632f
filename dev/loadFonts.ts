import quote from '@expo-google-fonts/playfair-display/400Regular_Italic/PlayfairDisplay_400Regular_Italic.ttf?url';
import title from '@expo-google-fonts/playfair-display/600SemiBold/PlayfairDisplay_600SemiBold.ttf?url';
import regular from '@expo-google-fonts/roboto/400Regular/Roboto_400Regular.ttf?url';
import medium from '@expo-google-fonts/roboto/500Medium/Roboto_500Medium.ttf?url';
import bold from '@expo-google-fonts/roboto/700Bold/Roboto_700Bold.ttf?url';
import icons from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf?url';
import { QUOTE_FONT, TITLE_FONT } from '../src/theme/typography';

const face = (family: string, url: string, weight = '400') =>
  new FontFace(family, `url("${url}")`, { weight });

/** The fonts that a phone has bundled or built in. */
export const loadFonts = () =>
  Promise.all(
    [
      face(TITLE_FONT, title),
      face(QUOTE_FONT, quote),
      face('MaterialDesignIcons', icons),
      face('Roboto', regular),
      face('Roboto', medium, '500'),
      face('Roboto', bold, '700'),
    ].map(async font => document.fonts.add(await font.load())),
  );

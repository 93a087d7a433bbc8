/* eslint-disable @typescript-eslint/no-require-imports --
   Native adapters fail to load in a browser, and `import()` would define background tasks too late. */
import { Platform } from 'react-native';

if (Platform.OS === 'web') {
  require('./browser/entry');
} else {
  require('./phone/entry');
}

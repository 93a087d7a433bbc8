import { configure } from '@testing-library/react-native';

// A query can wait for the cold start of several functions in the emulator.
configure({ asyncUtilTimeout: 20_000 });

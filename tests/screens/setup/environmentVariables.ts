// Keeps Node's `fetch`, which Expo otherwise replaces with one that needs a native module.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

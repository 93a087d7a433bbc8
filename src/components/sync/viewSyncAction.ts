import { router } from 'expo-router';

export const VIEW_SYNC_ACTION = { label: 'View', onPress: () => router.push('/sync') };

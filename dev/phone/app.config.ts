import type { ExpoConfig } from 'expo/config';

export default {
  name: 'Swathline',
  slug: 'swathline',
  scheme: 'swathline',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  experiments: { reactCompiler: true },
  extra: {
    hasAndroidMapKey: Boolean(process.env.GOOGLE_MAPS_ANDROID_KEY),
    hasIosMapKey: Boolean(process.env.GOOGLE_MAPS_IOS_KEY),
  },
} satisfies ExpoConfig;

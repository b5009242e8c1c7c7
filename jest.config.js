import androidPreset from 'jest-expo/android/jest-preset.js';
import iosPreset from 'jest-expo/ios/jest-preset.js';

// Packages that ship only ES modules, or that do so under the react-native export condition.
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'ky',
  '@reduxjs/toolkit',
  'immer',
  'react-redux',
  'lucide-react-native',
  '@shopify/flash-list',
];

// The sale flow, and the code that differs by platform.
const IOS_TEST_PATTERNS = [
  '**/features/{trip-search,seat-map,checkout,pending-requests}/*.test.tsx',
  '**/ui/overlay.test.tsx',
];

function createProject(preset, testMatch) {
  return {
    displayName: preset.displayName,
    preset: `jest-expo/${preset.haste.defaultPlatform}`,
    roots: ['<rootDir>/apps/mobile', '<rootDir>/dev/mobile'],
    testMatch,
    resolver: 'react-native-reanimated/jest/resolver',
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    setupFilesAfterEnv: ['<rootDir>/test/mobile/jest-setup.ts'],
  };
}

export default {
  projects: [
    createProject(androidPreset, ['**/*.test.{ts,tsx}']),
    createProject(iosPreset, IOS_TEST_PATTERNS),
  ],
  testTimeout: 90_000,
  workerIdleMemoryLimit: '1GB',
};

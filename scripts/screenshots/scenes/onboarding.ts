import type { Scene } from '../Scene';

export const scenes: Scene[] = [
  { name: 'onboarding', isFirstLaunch: true },
  {
    name: 'onboarding-offline',
    isFirstLaunch: true,
    settings: { network: 'offline' },
  },
  {
    name: 'onboarding-server-down',
    isFirstLaunch: true,
    settings: { api: 'failing' },
  },
];

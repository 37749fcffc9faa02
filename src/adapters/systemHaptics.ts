import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '../ports/Haptics';

export const systemHaptics: Haptics = {
  playSelection: () => trigger('selection'),
};

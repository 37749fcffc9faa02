import type { onboarding as english } from '../en/onboarding';
import type { Translation } from '../Translation';

export const onboarding: Translation<typeof english> = {
  tagline: 'Mga lugar na halal sa buong Pilipinas',
  guideTitle: 'Gabay, hindi tagapagsertipika',
  guideText:
    'Ipinapakita namin ang sinasabi ng bawat lugar at kung saan ito galing. Laging magtanong sa kanila.',
  offlineTitle: 'Gumagana kahit walang signal',
  offlineText: 'Naka-save sa phone mo ang buong direktoryo.',
  privacyTitle: 'Walang account, walang tracking',
  privacyText: 'Nananatili sa device na ito ang lokasyon mo.',
  continue: 'Magpatuloy',
  connectTitle: 'Kumonekta nang isang beses para ma-download ang direktoryo',
  serverFailedText: 'Hindi namin ito makuha ngayon. Subukan ulit mamaya.',
};

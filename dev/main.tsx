import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import { createPreview } from './preview/createPreview';
import { emulateLargeText } from './preview/largeText';
import { parseSettings } from './preview/settings';
import { Workbench } from './preview/Workbench';

const MIN_WORKBENCH_WIDTH = 780;

const root = createRoot(document.getElementById('root')!);

// A phone has its fonts installed, but a browser fetches each on first use,
// which may be after it has gone offline.
document.fonts.forEach(font => font.load());

// The workbench loads this page again in its phone-sized frame.
if (window.innerWidth >= MIN_WORKBENCH_WIDTH) {
  root.render(<Workbench />);
} else {
  const settings = parseSettings(location.search);
  if (settings.textSize === 'large') {
    emulateLargeText();
  }
  window.preview = createPreview(settings);
  const { services, navigationRef } = window.preview;
  root.render(<App services={services} navigationRef={navigationRef} />);
}

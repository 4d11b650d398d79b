import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import './polyfills';
import { createStandIns } from './standIns/services';

const root = createRoot(document.getElementById('root')!);

if (matchMedia('(pointer: fine) and (width > 600px)').matches) {
  // In an iframe, dialogs and `useWindowDimensions` agree with the phone's size.
  document.body.className = 'desktop';
  root.render(<iframe title="Phone" src={location.href} allow="clipboard-write" />);
} else {
  document.body.className = 'phone';
  const fontLoads = [...document.fonts].map((font) => font.load());
  const [services] = await Promise.all([createStandIns(), ...fontLoads]);
  root.render(<App services={services} />);
}

import './page.css';

import { createRoot } from 'react-dom/client';

import { App } from '@/App';

import { keepForOffline } from './keepForOffline';

keepForOffline();
// Otherwise the first tag or title in each face stays blank while its font loads.
document.fonts.forEach(font => font.load().catch(() => undefined));
createRoot(document.getElementById('root')!).render(<App />);

import './page.css';

import { createRoot } from 'react-dom/client';

import { App } from '@/App';

import { keepForOffline } from './keepForOffline';

keepForOffline();
createRoot(document.getElementById('root')!).render(<App />);

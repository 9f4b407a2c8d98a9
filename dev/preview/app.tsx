import { App } from '@okolo/mobile/App';
import { createRoot } from 'react-dom/client';

import { createPreviewServices } from './services';
import { createSimulator } from './simulator';

const simulator = createSimulator();
window.simulator = simulator;

createPreviewServices(import.meta.env.VITE_API_URL, simulator).then(services => {
  createRoot(document.getElementById('root')!).render(<App services={services} />);
});

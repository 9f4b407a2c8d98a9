import '@fontsource/comfortaa/latin-700.css';
import '@fontsource/comfortaa/latin-ext-700.css';
import './styles/global.css';
import './i18n';

import { QueryClientProvider } from '@tanstack/react-query';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { RouterProvider } from 'react-router/dom';
import { Toaster } from 'sonner';

import { queryClient } from './lib/queryClient';
import { router } from './router';
import { applyColorTokens } from './styles/colorTokens';

applyColorTokens(document.documentElement);

createRoot(document.getElementById('root')!).render(
  <StrictMode>
    <QueryClientProvider client={queryClient}>
      <RouterProvider router={router} />
      <Toaster theme="system" position="bottom-center" />
    </QueryClientProvider>
  </StrictMode>,
);

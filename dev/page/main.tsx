import {QueryClientProvider} from '@tanstack/react-query';
import {createRoot} from 'react-dom/client';
import {queryClient} from '../../src/api/staffQueries';
import DevPage from './DevPage';
import {claimSerial} from './handset/claimSerial';
import {createHandset} from './handset/handset';
import type {Handset} from './handset/handset';
import {setUpPage} from './pageSetUp';
import {beginVisit} from './visit';

declare global {
  interface Window {
    handset: Handset;
  }
}

setUpPage();
const demo = await beginVisit();
window.handset = await createHandset(await claimSerial(), demo);

createRoot(document.getElementById('root')!).render(
  <QueryClientProvider client={queryClient}>
    <DevPage
      handset={window.handset}
      eventId={demo.eventId}
      phoneAlone={location.pathname.startsWith('/phone')}
    />
  </QueryClientProvider>,
);

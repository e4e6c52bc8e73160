import type {ReactNode} from 'react';
import {createRoot} from 'react-dom/client';
import {z} from 'zod';
import {App} from '../src/App';
import {createPreviewPhone} from './preview/createPreviewPhone';
import {createPreviewServices} from './preview/createPreviewServices';
import {PreviewPanel} from './preview/PreviewPanel';
import {scenarioSchema} from './preview/scenarioSchema';

function renderInto(elementId: string, content: ReactNode): void {
  const container = document.getElementById(elementId);
  if (!container) {
    throw new Error(`index.html has no element with id "${elementId}"`);
  }
  createRoot(container).render(content);
}

const {data: scenario, error} = scenarioSchema.safeParse(Object.fromEntries(new URLSearchParams(location.search)));

if (error) {
  renderInto('app', <pre>{`Invalid query parameter\n${z.prettifyError(error)}`}</pre>);
} else {
  const phone = createPreviewPhone(scenario);
  renderInto('app', <App services={await createPreviewServices(phone, scenario)} />);
  renderInto('panel', <PreviewPanel phone={phone} />);
}

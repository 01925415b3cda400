import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { App } from '../src/App';
import { createPreviewServices } from './preview/createPreviewServices';
import { isFrameRequired, PhoneFrame, reloadOnFrameChange } from './preview/PhoneFrame';
import { PhoneSafeArea } from './preview/PhoneSafeArea';
import { parsePreviewOptions } from './preview/previewOptions';
import { StartupError } from './preview/StartupError';
import './preview/styles/dialogs.css';
import './preview/styles/page.css';

async function createRootElement(): Promise<ReactElement> {
  try {
    const options = parsePreviewOptions(window.location.search);
    if (isFrameRequired()) return <PhoneFrame />;
    const services = await createPreviewServices(options);
    return (
      <PhoneSafeArea>
        <App services={services} />
      </PhoneSafeArea>
    );
  } catch (error) {
    return <StartupError error={error} />;
  }
}

// A browser's own image drag would cancel a swipe made with the mouse.
document.addEventListener('dragstart', (event) => event.preventDefault());

reloadOnFrameChange();
createRootElement().then((rootElement) => registerRootComponent(() => rootElement));

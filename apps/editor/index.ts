// `expo` comes first: it installs the `URL` that joi needs on Hermes.
import { registerRootComponent } from 'expo';
import { App } from './src/shell/App';

registerRootComponent(App);

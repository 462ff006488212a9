import './src/helpers/polyfills';
import { registerRootComponent } from 'expo';
import { App } from './src/App';
import { withBackgroundWork } from './src/navigations/withBackgroundWork';

registerRootComponent(withBackgroundWork(App));

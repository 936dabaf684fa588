import {AppRegistry} from 'react-native';

import App from '../../App';
import {previewServices} from './previewServices';

export function renderPreview(): void {
  AppRegistry.registerComponent('Trawers', () => () => (
    <App services={previewServices} />
  ));
  AppRegistry.runApplication('Trawers', {
    rootTag: document.getElementById('root'),
  });
}

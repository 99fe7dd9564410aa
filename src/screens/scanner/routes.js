import ScannerScreen from './ScannerScreen';

export default [{ name: 'Scanner', component: ScannerScreen }];

import { fillField, goOffline, pressControl } from '../steps.js';

const scanner = { route: 'Scanner' };

function enterBarcode(barcode) {
  return [
    pressControl('scanner.manual.open'),
    fillField('scanner.manual.label', barcode),
    pressControl('scanner.manual.submit'),
  ];
}

export default [
  { name: 'scanner', ...scanner },
  { name: 'scanner-denied', ...scanner, permissions: 'denied' },
  { name: 'scanner-invalid', ...scanner, steps: enterBarcode('123') },
  { name: 'scanner-empty', ...scanner, steps: enterBarcode('4006381333931') },
  {
    name: 'scanner-offline',
    ...scanner,
    steps: [goOffline(), ...enterBarcode('4006381333931')],
  },
];

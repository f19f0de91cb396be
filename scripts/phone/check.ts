// Checks what can be known of the phone builds without a phone. Run it after `npm run build:native`.
import { bundleFaults } from './bundles';
import { permissionFaults } from './permissions';

const faults = [...bundleFaults('ios'), ...bundleFaults('android'), ...permissionFaults()];
for (const fault of faults) console.error(fault);
process.exitCode = faults.length > 0 ? 1 : 0;

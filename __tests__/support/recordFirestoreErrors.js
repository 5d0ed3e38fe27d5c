import { setLogLevel } from 'firebase/firestore';
import { setLogLevel as setLiteLogLevel } from 'firebase/firestore/lite';

// Firestore logs each lost connection and each denial, which tests cause on purpose.
setLogLevel('error');
setLiteLogLevel('silent');

// Its errors go to EmulatorEnvironment.js instead of the output.
const printError = console.error;
console.error = (prefix, ...values) => {
  if (String(prefix).includes('@firebase/firestore')) {
    globalThis.firestoreErrors.push(values.join(' '));
  } else {
    printError(prefix, ...values);
  }
};

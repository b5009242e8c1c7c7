export const scanner = {
  turnTorchOn: 'Turn the light on',
  turnTorchOff: 'Turn the light off',
  checking: 'Checking the code',
  openSettings: 'Open Settings',
  denied: {
    title: 'Camera access is off',
    message: 'The camera is only used to read QR codes. Allow it in Settings to scan.',
  },
  unavailable: {
    title: 'The camera didn’t start',
    message: 'Another app may be using it, or this device may not have one.',
  },
};
